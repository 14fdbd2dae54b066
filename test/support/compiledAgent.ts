import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { qrPayloadSchema, type QrPayload } from '@armrest/shared';
import { waitUntil } from './waitUntil';

const EXECUTABLE_PATH = join(__dirname, '../../agent/dist/armrest-agent-linux-x64');

interface CompiledAgent {
  openPairing: () => Promise<QrPayload>;
  stopAgent: () => Promise<void>;
}

/** Runs the output of `npm run build:agent` on loopback, with its state in a temporary directory. */
export async function startCompiledAgent(): Promise<CompiledAgent> {
  if (!existsSync(EXECUTABLE_PATH)) {
    throw new Error(`Executable is missing, run npm run build:agent: path=${EXECUTABLE_PATH}`);
  }
  const stateDirectory = mkdtempSync(join(tmpdir(), 'armrest-agent-'));
  const env = { ...process.env, XDG_CONFIG_HOME: stateDirectory, XDG_RUNTIME_DIR: stateDirectory };
  const runCli = (...cliArguments: string[]) =>
    promisify(execFile)(EXECUTABLE_PATH, cliArguments, { env });
  const agentProcess = spawn(EXECUTABLE_PATH, ['run', '--host', '127.0.0.1', '--port', '0'], {
    env,
    stdio: 'ignore',
  });
  const exit = once(agentProcess, 'exit');
  await waitUntil(() =>
    runCli('pair', '--json').then(
      () => true,
      () => false,
    ),
  );

  return {
    openPairing: async () =>
      qrPayloadSchema.parse(JSON.parse((await runCli('pair', '--json')).stdout)),
    async stopAgent() {
      agentProcess.kill();
      await exit;
      rmSync(stateDirectory, { recursive: true });
    },
  };
}
