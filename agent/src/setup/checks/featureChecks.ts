import type { CecAdapterState } from '@armrest/shared';
import { findCecAdapter } from '../../cec/cecAdapters';
import type { LinuxHost } from '../../host/linuxHost.types';
import { isSteamInstalled } from '../../steam/steamClient';
import { readWakeOnLanStatus } from '../../wakeOnLan/wakeOnLanStatus';
import type { CheckResult } from './check.types';
import { GRANT_FIX } from './permissionChecks';

const WIRED_FIX = 'Run "armrest-agent setup" and turn it on there. Allow it in the BIOS too.';
const WIRELESS_FIX =
  'Use a network cable, or run this and reconnect: ' +
  'nmcli connection modify "<Wi-Fi name>" 802-11-wireless.wake-on-wlan magic';
const ADAPTER_FIX = 'Use a wired network adapter that supports Wake-on-LAN.';

const CEC_RESULTS: Record<CecAdapterState, CheckResult> = {
  ready: { status: 'passed', summary: 'Can use the adapter' },
  disconnected: { status: 'passed', summary: 'Can use the adapter, which detects no TV now' },
  // Most graphics cards have no adapter, so this is not a fault.
  missing: { status: 'passed', summary: 'No adapter, so the app needs a TV on the network' },
  program_missing: {
    status: 'warning',
    summary: 'The adapter needs cec-ctl',
    fix: 'Install the v4l-utils package.',
  },
  permission_denied: { status: 'warning', summary: 'Cannot use the adapter', fix: GRANT_FIX },
};

export function checkSteam(host: LinuxHost): CheckResult {
  if (isSteamInstalled(host)) return { status: 'passed', summary: 'Installed' };
  return {
    status: 'warning',
    summary: 'Not installed, so the app lists no games',
    fix: 'Install Steam as a package, a Flatpak or a snap.',
  };
}

export async function checkWakeOnLan(host: LinuxHost): Promise<CheckResult> {
  const { state, interfaceName, isWired } = await readWakeOnLanStatus(host);
  const adapterName = interfaceName ?? 'this connection';
  switch (state) {
    case 'enabled':
      return { status: 'passed', summary: `On for ${adapterName}` };
    case 'disabled':
      return {
        status: 'warning',
        summary: `Off for ${adapterName}, so your phone cannot wake the box`,
        fix: isWired ? WIRED_FIX : WIRELESS_FIX,
      };
    case 'unsupported':
      return { status: 'warning', summary: `Not supported by ${adapterName}`, fix: ADAPTER_FIX };
    case 'unknown':
      return { status: 'warning', summary: `Cannot be read for ${adapterName}`, fix: ADAPTER_FIX };
  }
}

export async function checkCec(host: LinuxHost): Promise<CheckResult> {
  return CEC_RESULTS[(await findCecAdapter(host)).state];
}
