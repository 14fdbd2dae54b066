import type { CecAdapterState } from '@armrest/shared';
import { runCommand } from '../commands/runCommand';
import { isProgramInstalled, listHostDirectorySync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseAdapterInfo, type CecAdapterInfo } from './parseCecOutput';

export interface CecAdapter extends CecAdapterInfo {
  devicePath: string;
}

interface AdapterSearchResult {
  state: CecAdapterState;
  adapter?: CecAdapter;
}

export function listCecDevicePaths(host: LinuxHost): string[] {
  return listHostDirectorySync(host, '/dev')
    .filter((name) => /^cec\d+$/.test(name))
    .sort()
    .map((name) => `/dev/${name}`);
}

/** Prefers an adapter that detects a TV. Changes nothing, and sends nothing on the bus. */
export async function findCecAdapter(host: LinuxHost): Promise<AdapterSearchResult> {
  const devicePaths = listCecDevicePaths(host);
  if (devicePaths.length === 0) return { state: 'missing' };
  if (!isProgramInstalled(host, 'cec-ctl')) return { state: 'program_missing' };

  let result: AdapterSearchResult = { state: 'missing' };
  for (const devicePath of devicePaths) {
    const { stdout, stderr } = await runCommand(host, 'readCecAdapter', { values: { devicePath } });
    if (stderr.includes('Permission denied')) result = { state: 'permission_denied' };
    const info = parseAdapterInfo(stdout);
    // 0.0.0.0 is the root of an HDMI tree, so it belongs to an input such as a capture card's.
    if (!info || info.physicalAddress === '0.0.0.0') continue;
    const adapter = { ...info, devicePath };
    if (adapter.physicalAddress !== null) return { state: 'ready', adapter };
    // Only a configured adapter has had a TV, which can now be in standby.
    if (!result.adapter?.isConfigured) result = { state: 'disconnected', adapter };
  }
  return result;
}
