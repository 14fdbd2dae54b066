import { rmSync } from 'node:fs';
import { formatLauncherCommand } from '@armrest/shared';
import { buildArgv } from '../commands/buildArgv';
import { COMMAND_TABLE } from '../commands/commandTable';
import { listHostDirectorySync, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { resolveStatePath } from '../state/stateFile';
import { findSudoError } from './account';
import type { ConfirmationPrompt } from './confirmationPrompt';
import { listRuleRemovalCalls } from './firewall/firewallRules';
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
  requestConfirmation: ConfirmationPrompt,
): Promise<void> {
  const sudoCalls = [
    ...(hasPermissionFiles(host) ? await listRevocationCalls(host) : []),
    ...listRuleRemovalCalls(host),
  ];
  const needsSudo = sudoCalls.length > 0;
  console.log('This removes the agent, its service, its allowed launchers and every pairing.');
  if (needsSudo) console.log('It uses sudo to revoke the permissions that setup granted.');
  if (!(await requestConfirmation('Uninstall armrest-agent?', false))) {
    throw new Error('Nothing was removed.');
  }

  await removeService(host);
  removePathLine(host);
  rmSync(resolveStatePath(host), { recursive: true, force: true });
  removeRuntimeFiles(host);
  if (needsSudo) await revokePermissions(host, sudoCalls);
  console.log('armrest-agent is uninstalled.');
}

/** The sleep timer, launcher files and a killed agent's socket would remain until a reboot. */
function removeRuntimeFiles(host: LinuxHost): void {
  const entryNames = listHostDirectorySync(host, host.runtimeDirectory);
  for (const entryName of entryNames.filter((name) => name.startsWith('armrest'))) {
    rmSync(resolveHostPath(host, host.runtimeDirectory, entryName), {
      recursive: true,
      force: true,
    });
  }
}

async function revokePermissions(host: LinuxHost, calls: SudoCall[]): Promise<void> {
  const errorMessage = (await findSudoError(host)) ?? (await runSudoCalls(host, calls));
  if (!errorMessage) return;
  const instructions = 'The agent is removed, but not all of its permissions. To revoke them, run:';
  throw new Error([errorMessage, instructions, ...calls.map(formatSudoCall)].join('\n'));
}

function formatSudoCall({ commandId, values }: SudoCall): string {
  return `  ${formatLauncherCommand(buildArgv(COMMAND_TABLE[commandId].argv, values))}`;
}
