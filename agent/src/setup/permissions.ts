import { rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { listCecDevicePaths } from '../cec/cecAdapters';
import type { PlaceholderValues } from '../commands/command.types';
import type { CommandId } from '../commands/commandTable';
import { runCommand } from '../commands/runCommand';
import { UINPUT_PATH } from '../host/evdevCodes';
import {
  hasHostPath,
  listHostDirectory,
  resolveHostPath,
  writeHostFileSync,
} from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { getSystemPaths } from '../host/systemPaths';
import { readAccount } from './account';
import { JOURNAL_DIRECTORIES, type SystemFile } from './systemFiles';

export interface SudoCall {
  commandId: CommandId;
  values: PlaceholderValues;
}

/** Only root can read the polkit rule, so this checks the file that `setup` writes before it. */
export function hasPermissionFiles(host: LinuxHost): boolean {
  return hasHostPath(host, getSystemPaths(host).accessLists);
}

/** Stops at the first call that fails, and resolves to its error output; otherwise to null. */
export async function runSudoCalls(host: LinuxHost, calls: SudoCall[]): Promise<string | null> {
  for (const { commandId, values } of calls) {
    // sudo reads the password from the terminal itself, not from its standard input.
    const { exitCode, stderr } = await runCommand(host, commandId, { values });
    if (exitCode !== 0) return stderr.trim() || `sudo exited with code ${exitCode}.`;
  }
  return null;
}

/** Resolves as `runSudoCalls` does. */
export async function grantPermissions(
  host: LinuxHost,
  files: SystemFile[],
  wakeInterfaceName: string | null,
): Promise<string | null> {
  // Only this user can write to the runtime directory, so nobody else can alter a staged file.
  const stagingDirectory = join(host.runtimeDirectory, 'armrest-setup');
  const calls: SudoCall[] = [];
  try {
    for (const { path, content } of files) {
      const stagedPath = join(stagingDirectory, path);
      writeHostFileSync(host, stagedPath, content);
      calls.push({ commandId: 'installSystemFile', values: { stagedPath, path } });
    }
    const { accessLists } = getSystemPaths(host);
    calls.push({ commandId: 'applyAccessLists', values: { path: accessLists } });
    return await runSudoCalls(host, [...calls, ...listUdevCalls(host, wakeInterfaceName)]);
  } finally {
    rmSync(resolveHostPath(host, stagingDirectory), { recursive: true, force: true });
  }
}

/** Applies the new files to the devices that exist already. */
function listUdevCalls(host: LinuxHost, wakeInterfaceName: string | null): SudoCall[] {
  const calls: SudoCall[] = [];
  if (listCecDevicePaths(host).length > 0) calls.push({ commandId: 'applyCecRule', values: {} });
  if (wakeInterfaceName) {
    calls.push({ commandId: 'applyLinkSettings', values: { name: wakeInterfaceName } });
  }
  return calls.length === 0 ? [] : [{ commandId: 'reloadUdevSettings', values: {} }, ...calls];
}

/**
 * Lists the calls that undo `grantPermissions`. The files are removed first, because setfacl can be
 * missing and a failed call stops the sequence.
 */
export async function listRevocationCalls(host: LinuxHost): Promise<SudoCall[]> {
  const { userId, deviceAclSubject: aclSubject } = await readAccount(host);
  const isPresent = (path: string) => hasHostPath(host, path);
  const devicePaths = [UINPUT_PATH, ...listCecDevicePaths(host)].filter(isPresent);
  const directories = JOURNAL_DIRECTORIES.filter(isPresent);

  const paths = await listWrittenPaths(host);
  const calls: SudoCall[] = [{ commandId: 'removeSystemFiles', values: { paths } }];
  if (devicePaths.length > 0) {
    calls.push({ commandId: 'revokeDeviceAccess', values: { aclSubject, devicePaths } });
  }
  if (directories.length > 0) {
    calls.push({ commandId: 'revokeJournalAccess', values: { directories, userId } });
  }
  return calls;
}

async function listWrittenPaths(host: LinuxHost): Promise<string[]> {
  const systemPaths = getSystemPaths(host);
  const dropInDirectory = dirname(systemPaths.wakeOnLan);
  const dropInNames = await listHostDirectory(host, dropInDirectory);
  const isOnlyDropIn =
    dropInNames.length === 1 && dropInNames[0] === basename(systemPaths.wakeOnLan);
  return [...Object.values(systemPaths), ...(isOnlyDropIn ? [dropInDirectory] : [])];
}
