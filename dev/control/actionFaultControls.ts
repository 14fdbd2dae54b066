import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import { startSteamCrashLoop } from '../simulatedBox/systemd/steamCrashLoop';
import type { Control } from './control.types';

const INHIBITOR = { name: 'Backup', reason: 'Copying saves' };

/** The faults that make an action fail or have no effect. */
export function buildActionFaultControls(box: SimulatedBox): Control[] {
  const { steam, systemd } = box;
  const { logind } = systemd;

  function clearActionFaults(): void {
    systemd.sessionFault = 'none';
    logind.powerFault = 'none';
    logind.inhibitor = null;
  }

  return [
    { label: 'Crash-loop Steam', runControl: () => startSteamCrashLoop(box) },
    { label: 'End Steam', runControl: () => steam.stopSteam() },
    {
      label: 'Next Game Mode exits after 3 s',
      runControl: () => (systemd.sessionFault = 'game_mode_exits'),
    },
    { label: 'Next session never starts', runControl: () => (systemd.sessionFault = 'no_session') },
    { label: 'Inhibit sleep and shutdown', runControl: () => (logind.inhibitor = INHIBITOR) },
    {
      label: 'Power commands exit with 1',
      runControl: () => (logind.powerFault = 'command_fails'),
    },
    { label: 'Power commands do nothing', runControl: () => (logind.powerFault = 'no_effect') },
    { label: 'Clear session and power faults', runControl: clearActionFaults },
  ];
}
