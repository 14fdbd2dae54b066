// Run as a child process: an agent that sends its port to the parent, and is killed inside its
// first state write.
import fs from 'node:fs';
import { createLinuxHost } from '@armrest/agent/src/host/createLinuxHost';
import type { InputHost } from '@armrest/agent/src/host/inputHost.types';
import { startAgent } from '@armrest/agent/src/startAgent';

const [rootDirectory, writtenFraction] = process.argv.slice(2) as [string, string];
const { writeFileSync } = fs;

fs.writeFileSync = (path, content, options) => {
  const text = content as string;
  writeFileSync(path, text.slice(0, text.length * Number(writtenFraction)), options);
  process.kill(process.pid, 'SIGKILL');
};

const host = { ...createLinuxHost({} as InputHost, process.env), rootDirectory };
void startAgent(host, { bindAddress: '127.0.0.1', port: 0 }).then(({ port }) =>
  process.send?.(port),
);
