import { rmSync } from 'node:fs';
import { buildArgv } from '../commands/buildArgv';
import { COMMAND_TABLE } from '../commands/commandTable';
import type { LinuxHost } from '../host/linuxHost.types';
import { formatLauncherCommand } from '../launchers/launcherCommand';
import { resolveStatePath } from '../state/stateFile';
import { findSudoError } from './account';
import type { AskConfirmation } from './askConfirmation';
import {
  hasPermissionFiles,
  listRevocationCalls,
  runSudoCalls,
  type SudoCall,
} from './permissions';
import { removePathLine } from './shellPath';
import { removeService } from './userService';

export async function runUninstall(
  host: LinuxHost,
  askConfirmation: AskConfirmation,
): Promise<void> {
  const needsSudo = hasPermissionFiles(host);
  console.log('This removes the agent, its service, its allowed launchers and every pairing.');
  if (needsSudo) console.log('It uses sudo to revoke the permissions that setup granted.');
  if (!(await askConfirmation('Uninstall armrest-agent?', false))) {
    throw new Error('Nothing was removed.');
  }

  await removeService(host);
  removePathLine(host);
  rmSync(resolveStatePath(host), { recursive: true, force: true });
  if (needsSudo) await revokePermissions(host);
  console.log('armrest-agent is uninstalled.');
}

async function revokePermissions(host: LinuxHost): Promise<void> {
  const calls = await listRevocationCalls(host);
  const problem = (await findSudoError(host)) ?? (await runSudoCalls(host, calls));
  if (!problem) return;
  const instructions = 'The agent is removed, but not all of its permissions. To revoke them, run:';
  throw new Error([problem, instructions, ...calls.map(formatSudoCall)].join('\n'));
}

function formatSudoCall({ commandId, values }: SudoCall): string {
  return `  ${formatLauncherCommand(buildArgv(COMMAND_TABLE[commandId].argv, values))}`;
}
