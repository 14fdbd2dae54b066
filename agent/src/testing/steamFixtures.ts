import { readdirSync, utimesSync } from 'node:fs';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { createTestHost } from './createTestHost';
import { formatAppManifest, type VdfTree } from './steamFiles';
import { listExecutedCommands } from './stubPrograms';

/** Where a native Steam keeps its files on the host that `createTestHost` returns. */
export const STEAM_ROOT = '/home/deck/.local/share/Steam';
export const ACCOUNT_CONFIG = `${STEAM_ROOT}/userdata/1001/config`;
export const LIBRARY_CACHE = `${STEAM_ROOT}/appcache/librarycache`;

const FIXTURE_MODIFICATION_TIME = new Date('2026-01-01');

/**
 * As `createTestHost`, with the files backdated. File times advance in ticks of a few milliseconds,
 * so a test's next write could otherwise leave a directory's time unchanged.
 */
export const createSteamHost: typeof createTestHost = (files, overrides) => {
  const host = createTestHost(files, overrides);
  for (const path of readdirSync(host.rootDirectory, { recursive: true, encoding: 'utf8' })) {
    utimesSync(resolveHostPath(host, path), FIXTURE_MODIFICATION_TIME, FIXTURE_MODIFICATION_TIME);
  }
  return host;
};

export function buildManifestFile(
  appId: number,
  name: string,
  fields: VdfTree = {},
  libraryDirectory = STEAM_ROOT,
): Record<string, string> {
  const path = `${libraryDirectory}/steamapps/appmanifest_${appId}.acf`;
  return { [path]: formatAppManifest(appId, name, fields) };
}

export function buildReaperProcess(processId: number, appId: number | string) {
  const argv = ['reaper', 'SteamLaunch', `AppId=${appId}`, '--', '/games/game'];
  return { processId, name: 'reaper', argv };
}

/** The commands that were started through `systemd-run`, oldest first. */
export function listLaunchedCommands(host: LinuxHost): string[][] {
  return listExecutedCommands(host)
    .filter(([program]) => program === 'systemd-run')
    .map((argv) => argv.slice(argv.indexOf('--') + 1));
}
