import { formatLauncherCommand } from '@armrest/shared';
import type { Command } from 'commander';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError, logEvent } from '../host/logEvent';
import { findAllowedLauncher, setCommandAllowed } from './launcherAllowlist';
import { parseLauncherCommand } from './launcherCommand';
import { deleteLauncherExit, saveLauncherExit } from './launcherExit';
import { isLauncherInstalled } from './launcherProgram';

// A shell uses this code for a program that it cannot execute.
const NOT_EXECUTABLE_EXIT_CODE = 126;
const COMMAND_ARGUMENT_HELP = 'the program and its arguments, as separate words or quoted as one';

export function registerLauncherCommands(program: Command, host: LinuxHost): void {
  program
    .command('allow')
    .description('let paired phones run this exact command as a launcher')
    .argument('<command...>', COMMAND_ARGUMENT_HELP)
    .passThroughOptions()
    .action((words: string[]) => allowCommand(host, parseWords(host, words)));

  program
    .command('disallow')
    .description('remove a launcher command from the allowlist')
    .argument('<command...>', COMMAND_ARGUMENT_HELP)
    .passThroughOptions()
    .action((words: string[]) => disallowCommand(host, parseWords(host, words)));

  program
    .command('run-launcher')
    .description("run an allowed launcher; the agent and Steam's shortcuts call this")
    .argument('<id>', "the launcher's id")
    .action(async (launcherId: string) => {
      process.exitCode = await runLauncher(host, launcherId);
    });
}

/** A single word is a whole quoted command. The user's shell has already split several words. */
function parseWords(host: LinuxHost, words: string[]): string[] {
  const command = words.length === 1 ? words.join() : formatLauncherCommand(words);
  return parseLauncherCommand(command, host.homeDirectory);
}

async function allowCommand(host: LinuxHost, argv: string[]): Promise<void> {
  const hasChanged = setCommandAllowed(host, argv, true);
  console.log(`${hasChanged ? 'Allowed' : 'Already allowed'}: ${formatLauncherCommand(argv)}`);
  if (!(await isLauncherInstalled(host, argv))) {
    console.log('That program is not installed on this box. Check the spelling, or install it.');
  }
}

function disallowCommand(host: LinuxHost, argv: string[]): void {
  const command = formatLauncherCommand(argv);
  if (!setCommandAllowed(host, argv, false)) {
    throw new Error(`Not on the allowlist: ${command}\nRun "armrest-agent allowlist" to see it.`);
  }
  console.log(`No longer allowed: ${command}`);
}

async function runLauncher(host: LinuxHost, launcherId: string): Promise<number> {
  const launcher = findAllowedLauncher(host, launcherId);
  if (!launcher) throw new Error(`Launcher is not on the allowlist: id=${launcherId}`);

  logEvent(host, 'Running launcher', { argv: launcher.argv });
  deleteLauncherExit(host, launcherId);
  const exitCode = await host.runForegroundProgram(launcher.argv).catch((error: unknown) => {
    logError(host, 'Launcher did not start', { argv: launcher.argv, cause: String(error) });
    return NOT_EXECUTABLE_EXIT_CODE;
  });
  saveLauncherExit(host, launcherId, exitCode);
  return exitCode;
}
