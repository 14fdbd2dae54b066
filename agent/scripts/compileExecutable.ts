import { execFileSync } from 'node:child_process';

const COMMON_OPTIONS = [
  '--compile',
  '--minify',
  '--disallow-code-generation-from-strings',
  // Otherwise a .env or bunfig.toml in the working directory would configure the agent.
  '--no-compile-autoload-dotenv',
  '--no-compile-autoload-bunfig',
];

// Code that runs once per 2 s poll never reaches the JIT compiler's thresholds, and that compiler's
// data would add 25 MiB of memory.
// The agent parses untrusted input, for which Bun advises both kinds of hardening.
const MACHINE_CODE_OPTIONS = ['--aot', '--aot-harden=proof-checks,bounds-checks'];

// Bun compiles to machine code only for the platform that it runs on.
const CROSS_COMPILATION_OPTIONS = ['--target=bun-linux-x64', '--bytecode'];

/** Requires `bun` on `$PATH`, which npm provides to its scripts. */
export function compileExecutable(entryPath: string, outputPath: string): void {
  const isTargetPlatform = process.platform === 'linux' && process.arch === 'x64';
  const options = isTargetPlatform ? MACHINE_CODE_OPTIONS : CROSS_COMPILATION_OPTIONS;
  execFileSync('bun', [
    'build',
    entryPath,
    ...COMMON_OPTIONS,
    ...options,
    `--outfile=${outputPath}`,
  ]);
}
