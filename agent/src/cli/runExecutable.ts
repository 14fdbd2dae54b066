import { disableGcTimer } from '../host/disableGcTimer';
import type { LinuxHost } from '../host/linuxHost.types';
import { createProgram } from './createProgram';

/** Runs the command line of the compiled agent. Works only under Bun. */
export function runExecutable(host: LinuxHost): void {
  createProgram(host)
    .hook('preAction', (_program, command) => {
      if (command.name() === 'run') disableGcTimer();
    })
    .parseAsync()
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    });
}
