import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';

const AGENT_DIRECTORY = join(__dirname, '..');
const EXECUTABLE_PATH = join(AGENT_DIRECTORY, 'dist', 'armrest-agent-linux-x64');
const DOWNLOAD_PATH = `${EXECUTABLE_PATH}.gz`;

const BUILD_ARGUMENTS = [
  'build',
  'src/main.ts',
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
  `--outfile=${EXECUTABLE_PATH}`,
];

execFileSync('bun', BUILD_ARGUMENTS, { cwd: AGENT_DIRECTORY, stdio: 'inherit' });

const download = gzipSync(readFileSync(EXECUTABLE_PATH));
// The line has the format that `sha256sum --check` reads.
const checksumLine = `${createHash('sha256').update(download).digest('hex')}  ${basename(DOWNLOAD_PATH)}`;
writeFileSync(DOWNLOAD_PATH, download);
writeFileSync(`${DOWNLOAD_PATH}.sha256`, `${checksumLine}\n`);
console.log(checksumLine);
