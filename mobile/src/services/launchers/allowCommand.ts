import { quote } from 'shell-quote';

/** The line to paste into the box's shell, which passes `command` on as one literal argument. */
export function buildAllowCommand(command: string): string {
  return quote(['armrest-agent', 'allow', command]);
}
