// Run as a child process. It saves a state without devices, and is killed inside the write.
import fs from 'node:fs';
import { createLinuxHost } from '@armrest/agent/src/host/createLinuxHost';
import type { InputHost } from '@armrest/agent/src/host/inputHost.types';
import { loadStateStore } from '@armrest/agent/src/state/stateStore';

const writtenFraction = Number(process.argv[2]);
const { writeFileSync } = fs;

fs.writeFileSync = (path, content, options) => {
  const text = content as string;
  writeFileSync(path, text.slice(0, text.length * writtenFraction), options);
  process.kill(process.pid, 'SIGKILL');
};

void loadStateStore(createLinuxHost({} as InputHost, process.env)).then((store) =>
  store.commitChanges({ devices: [] }),
);
