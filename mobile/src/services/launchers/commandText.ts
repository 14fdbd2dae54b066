import { formatLauncherCommand, splitLauncherCommand, type Launcher } from '@armrest/shared';
import { quote } from 'shell-quote';

/** Quotes a valid `command` explicitly, which is the only form that a 1.1.0 agent accepts. */
export function canonicalizeCommand(command: string): string {
  const result = splitLauncherCommand(command);
  return result.isValid ? formatLauncherCommand(result.words) : command;
}

/** The line to paste into the box's shell, which passes `command` on as one literal argument. */
export function buildAllowCommand(command: string): string {
  return quote(['armrest-agent', 'allow', canonicalizeCommand(command)]);
}

/** The installed launchers whose command is not saved yet, under any label or quoting. */
export function listReadyLaunchers(
  installedLaunchers: readonly Launcher[],
  savedLaunchers: readonly Launcher[],
): Launcher[] {
  const savedCommands = savedLaunchers.map(({ command }) => canonicalizeCommand(command));
  return installedLaunchers.filter(
    ({ command }) => !savedCommands.includes(canonicalizeCommand(command)),
  );
}
