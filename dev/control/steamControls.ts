import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import { DOWNLOADING_GAME } from '../simulatedBox/steam/simulatedGames';
import type { Control } from './control.types';

/** Steam's power menu, downloads and uninstall dialog, and the fault that keeps a disk full. */
export function buildSteamControls({ hardware, steam, systemd }: SimulatedBox): Control[] {
  const { logind } = systemd;
  const dialogControls = [
    { label: 'Confirm uninstall on the TV', runControl: () => steam.closeUninstallDialog(true) },
    { label: 'Cancel uninstall on the TV', runControl: () => steam.closeUninstallDialog(false) },
  ];
  return [
    // Steam's power menu calls logind, so the agent can notify the phones.
    { label: 'Sleep from Steam', runControl: () => logind.requestPower('suspend') },
    { label: 'Reboot from Steam', runControl: () => logind.requestPower('reboot') },
    { label: 'Power off from Steam', runControl: () => logind.requestPower('poweroff') },
    { label: 'Pause download', runControl: () => steam.setDownloadPaused(true) },
    { label: 'Resume download', runControl: () => steam.setDownloadPaused(false) },
    { label: 'Finish download', runControl: () => steam.installGame(DOWNLOADING_GAME) },
    { label: 'Queue 3 downloads', runControl: () => steam.queueDownloads(3) },
    {
      label: hardware.retainsDeletedFiles ? 'Deleting frees space' : 'Deleting frees no space',
      runControl: () => (hardware.retainsDeletedFiles = !hardware.retainsDeletedFiles),
    },
    ...(steam.pendingUninstallAppId === null ? [] : dialogControls),
  ];
}
