import type { LinuxHost } from '../host/linuxHost.types';
import { createProgram } from './createProgram';

/** Runs the command line, and exits with code 1 after printing an error. */
export function runExecutable(host: LinuxHost): void {
  createProgram(host)
    .parseAsync()
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    });
}
