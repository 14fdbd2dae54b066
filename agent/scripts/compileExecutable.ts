import { execFileSync } from 'node:child_process';

const BUILD_OPTIONS = [
  '--compile',
  '--target=bun-linux-x64',
  '--minify',
  // Precompiled bytecode shortens the start and lowers the resident memory.
  '--bytecode',
  // Higher JIT thresholds keep start-up code in the interpreter, which saves about 4 MiB.
  '--compile-jit-policy=8',
  // Otherwise a .env or bunfig.toml in the working directory would configure the agent.
  '--no-compile-autoload-dotenv',
  '--no-compile-autoload-bunfig',
];

/** Needs `bun` on `$PATH`, where an npm script has it. */
export function compileExecutable(entryPath: string, outputPath: string): void {
  execFileSync('bun', ['build', entryPath, ...BUILD_OPTIONS, `--outfile=${outputPath}`]);
}
