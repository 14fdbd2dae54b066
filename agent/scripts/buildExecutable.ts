import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { compileExecutable } from './compileExecutable';

const AGENT_DIRECTORY = join(__dirname, '..');
const EXECUTABLE_PATH = join(AGENT_DIRECTORY, 'dist', 'armrest-agent-linux-x64');
const DOWNLOAD_PATH = `${EXECUTABLE_PATH}.gz`;

compileExecutable(join(AGENT_DIRECTORY, 'src', 'main.ts'), EXECUTABLE_PATH);

const download = gzipSync(readFileSync(EXECUTABLE_PATH));
// The line has the format that `sha256sum --check` reads.
const checksumLine = `${createHash('sha256').update(download).digest('hex')}  ${basename(DOWNLOAD_PATH)}`;
writeFileSync(DOWNLOAD_PATH, download);
writeFileSync(`${DOWNLOAD_PATH}.sha256`, `${checksumLine}\n`);
console.log(checksumLine);
