import { formatLauncherCommand, splitLauncherCommand } from '@armrest/shared';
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
