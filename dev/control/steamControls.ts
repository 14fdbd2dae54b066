import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import type { Control } from './control.types';

/** Downloads, Steam's uninstall dialog, and the fault that keeps a disk full. */
export function buildSteamControls({ hardware, steam }: SimulatedBox): Control[] {
  const dialogControls = [
    { label: 'Confirm uninstall on the TV', runControl: () => steam.answerUninstallDialog(true) },
    { label: 'Cancel uninstall on the TV', runControl: () => steam.answerUninstallDialog(false) },
  ];
  return [
    { label: 'Queue 3 downloads', runControl: () => steam.queueDownloads(3) },
    {
      label: hardware.retainsDeletedFiles ? 'Deleting frees space' : 'Deleting frees no space',
      runControl: () => (hardware.retainsDeletedFiles = !hardware.retainsDeletedFiles),
    },
    ...(steam.pendingUninstallAppId === null ? [] : dialogControls),
  ];
}
