import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import type { Control } from './control.types';

const STREAM_HOST_UNIT = 'user/sunshine.service';

/** A bad update, an unclean shutdown and a failed service, and recoveries that fail. */
export function buildRescueControls({ os, systemd }: SimulatedBox): Control[] {
  const { images } = os;

  function clearRecoveryFaults(): void {
    images.rollbackFault = 'none';
    systemd.failsRestartedServices = false;
  }

  return [
    { label: 'Install a broken OS update', runControl: () => os.installBrokenUpdate() },
    { label: 'Stage an OS update', runControl: () => images.stageUpdate('working') },
    { label: 'Rollback exits with 1', runControl: () => (images.rollbackFault = 'command_fails') },
    { label: 'Rollback does nothing', runControl: () => (images.rollbackFault = 'no_effect') },
    ...(['gpu_hang', 'out_of_memory', 'overheating', 'power_cut'] as const).map((ending) => ({
      label: `Unclean reboot: ${ending}`,
      runControl: () => os.restartBox(ending),
    })),
    { label: 'Fail sunshine', runControl: () => systemd.setUnitState(STREAM_HOST_UNIT, 'failed') },
    {
      label: 'Restarted services fail after 1 s',
      runControl: () => (systemd.failsRestartedServices = true),
    },
    { label: 'Clear rollback and restart faults', runControl: clearRecoveryFaults },
  ];
}
