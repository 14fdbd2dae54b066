import { existsSync } from 'node:fs';
import { readFile, realpath } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { WakeOnLanStatus } from '@armrest/shared';
import { runCommand } from '../commands/runCommand';
import { listLanAddresses } from '../host/lanAddresses';
import { hasHostPath, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { readAttribute } from '../telemetry/sysfs';

type WakeState = WakeOnLanStatus['state'];

const NETWORK_DIRECTORY = '/sys/class/net';
const STATE_RANKS: Record<WakeState, number> = {
  enabled: 0,
  disabled: 1,
  unknown: 2,
  unsupported: 3,
};

/** Of the connected physical interfaces, reports the one with the best state, preferring a wired one. */
export async function readWakeOnLanStatus(host: LinuxHost): Promise<WakeOnLanStatus> {
  const interfaceNames = listLanAddresses(host).map(({ interfaceName }) => interfaceName);
  const statuses = await Promise.all(
    [...new Set(interfaceNames)]
      .filter((name) => hasHostPath(host, NETWORK_DIRECTORY, name, 'device'))
      .map((name) => readInterfaceStatus(host, name)),
  );
  const [bestStatus] = statuses.sort(
    (a, b) => STATE_RANKS[a.state] - STATE_RANKS[b.state] || Number(b.isWired) - Number(a.isWired),
  );
  return bestStatus ?? { state: 'unknown', interfaceName: null, isWired: null };
}

async function readInterfaceStatus(
  host: LinuxHost,
  interfaceName: string,
): Promise<WakeOnLanStatus> {
  const phyName = await readAttribute(host, `${NETWORK_DIRECTORY}/${interfaceName}/phy80211/name`);
  const pendingState = phyName
    ? readWirelessState(host, phyName)
    : readWiredState(host, interfaceName);
  const state = await pendingState.catch((): WakeState => 'unknown');
  return { state, interfaceName, isWired: phyName === null };
}

/**
 * `ethtool` needs CAP_NET_ADMIN to read the Wake-on-LAN options. Drivers mirror whether any is set
 * in the device's `power/wakeup`, which exists only when the device can wake the system.
 */
async function readWiredState(host: LinuxHost, interfaceName: string): Promise<WakeState> {
  const device = await realpath(resolveHostPath(host, NETWORK_DIRECTORY, interfaceName, 'device'));
  // For a USB adapter, as in a dock, `device` is a USB interface and its parent has the attribute.
  const isUsbInterface = existsSync(`${device}/bInterfaceNumber`);
  const wakeupPath = `${isUsbInterface ? dirname(device) : device}/power/wakeup`;
  if (!existsSync(wakeupPath)) return 'unsupported';
  return (await readFile(wakeupPath, 'utf8')).trim() === 'enabled' ? 'enabled' : 'disabled';
}

async function readWirelessState(host: LinuxHost, phyName: string): Promise<WakeState> {
  const { exitCode, stdout, stderr } = await runCommand(host, 'showWirelessWakeTriggers', {
    values: { phyName },
  });
  // -95 is EOPNOTSUPP.
  if (exitCode !== 0) return stderr.includes('(-95)') ? 'unsupported' : 'unknown';
  return stdout.includes('wake up on magic packet') ? 'enabled' : 'disabled';
}
