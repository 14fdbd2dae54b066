import { stripVTControlCharacters } from 'node:util';
import { createProgram } from '../cli/createProgram';
import type { LinuxHost } from '../host/linuxHost.types';

/** Resolves to what `runOperation` printed, as plain text. */
export async function captureOutput(runOperation: () => Promise<unknown>): Promise<string> {
  const { mock } = jest.spyOn(console, 'log').mockImplementation().mockClear();
  await runOperation();
  return stripVTControlCharacters(mock.calls.join('\n'));
}

/** Resolves to what the command printed. */
export function runCli(host: LinuxHost, ...cliArguments: string[]): Promise<string> {
  const program = createProgram(host);
  for (const command of program.commands) {
    command.exitOverride().configureOutput({ writeErr: jest.fn() });
  }
  return captureOutput(() => program.parseAsync(cliArguments, { from: 'user' }));
}
