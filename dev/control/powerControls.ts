import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import { DOWNLOADING_GAME } from '../simulatedBox/steam/simulatedGames';
import type { Control } from './control.types';

/** Steam's power menu asks logind, so the agent gives notice. */
export function buildPowerControls({ power, steam, systemd: { logind } }: SimulatedBox): Control[] {
  return [
    { label: 'Sleep from Steam', runControl: () => logind.requestPower('suspend') },
    { label: 'Reboot from Steam', runControl: () => logind.requestPower('reboot') },
    { label: 'Power off from Steam', runControl: () => logind.requestPower('poweroff') },
    { label: 'Sleep without notice', runControl: () => power.shutDownTo('asleep') },
    { label: 'Finish download', runControl: () => steam.installGame(DOWNLOADING_GAME) },
  ];
}
