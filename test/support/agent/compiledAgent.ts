import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { qrPayloadSchema, type QrPayload } from '@armrest/shared';

export const RELEASE_PATH = join(__dirname, '../../../agent/dist/armrest-agent-linux-x64');

interface RunOptions {
  /** A command that executes the agent, such as `ip netns exec NAME`. */
  commandPrefix: readonly string[];
  listenArguments: readonly string[];
}

const LOOPBACK_OPTIONS: RunOptions = {
  commandPrefix: [],
  listenArguments: ['--host', '127.0.0.1', '--port', '0'],
};

export interface CompiledAgent {
  processId: number;
  port: number;
  openPairing: () => Promise<QrPayload>;
  stopAgent: () => Promise<void>;
}

/** Runs the output of `npm run build:agent`, with a temporary home directory. */
export async function startCompiledAgent(options?: RunOptions): Promise<CompiledAgent> {
  if (!existsSync(RELEASE_PATH)) {
    throw new Error(`Executable is missing, run npm run build:agent: path=${RELEASE_PATH}`);
  }
  const homeDirectory = mkdtempSync(join(tmpdir(), 'armrest-agent-'));
  const agent = await spawnAgent(RELEASE_PATH, homeDirectory, options);
  return {
    ...agent,
    async stopAgent() {
      await agent.stopAgent();
      rmSync(homeDirectory, { recursive: true, force: true });
    },
  };
}

/** `homeDirectory` holds the agent's state, and `bin` there leads its `$PATH`. */
export async function spawnAgent(
  executablePath: string,
  homeDirectory: string,
  { commandPrefix, listenArguments } = LOOPBACK_OPTIONS,
): Promise<CompiledAgent> {
  const env = {
    ...process.env,
    HOME: homeDirectory,
    PATH: join(homeDirectory, 'bin'),
    XDG_CONFIG_HOME: homeDirectory,
    XDG_RUNTIME_DIR: homeDirectory,
  };
  const [program = '', ...programArguments] = [
    ...commandPrefix,
    executablePath,
    'run',
    ...listenArguments,
  ];
  const child = spawn(program, programArguments, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');
  const port = await readBoundPort(child.stdout);
  // An unread log would fill the pipe.
  child.stdout.resume();

  return {
    processId: Number(child.pid),
    port,
    async openPairing() {
      const { stdout } = await promisify(execFile)(executablePath, ['pair', '--json'], { env });
      return qrPayloadSchema.parse(JSON.parse(stdout));
    },
    async stopAgent() {
      child.kill();
      await exit;
    },
  };
}

async function readBoundPort(log: Readable): Promise<number> {
  for await (const line of createInterface(log)) {
    const port = /^Listening: .* port=(\d+)/.exec(line)?.[1];
    if (port) return Number(port);
  }
  throw new Error('Agent exited before it bound a port');
}
