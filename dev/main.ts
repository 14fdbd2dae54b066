import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { parseArgs } from 'node:util';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { startControlServer } from './control/controlServer';
import { assertPortIsFree } from './preview/assertPortIsFree';
import { getControlPort, parsePreviewPort } from './preview/previewPorts';
import { startPreviewScenario } from './preview/previewScenario';
import { SIMULATED_PIN } from './simulatedBox/boxProfiles';
import type { SimulatedBox } from './simulatedBox/simulatedBox';
import { SimulatedHome } from './simulatedHome';

// Without the headless flag, Expo advertises the preview over Bonjour.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Forwards the agent's port on `host` to `box`, for a real phone. */
async function exposeBox(box: SimulatedBox, host: string): Promise<void> {
  const server = createServer((phoneSocket) => {
    if (!box.isAgentRunning) {
      phoneSocket.destroy();
      return;
    }
    pipeline(phoneSocket, connect(box.agent.port, '127.0.0.1'), phoneSocket, () =>
      phoneSocket.destroy(),
    );
  });
  await once(server.listen(DEFAULT_AGENT_PORT, host), 'listening');
  console.log(`  Box for a phone: ${host}:${DEFAULT_AGENT_PORT}`);
}

/** Resolves to Expo's exit code, after Ctrl-C or a failure. */
async function runPreviewBundler(previewPort: number): Promise<number> {
  const expoArguments = ['start', '--web', '--localhost', '--port', String(previewPort)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

async function main(): Promise<void> {
  const home = new SimulatedHome();
  try {
    const options = { host: { type: 'string' }, port: { type: 'string' } } as const;
    const { host, port } = parseArgs({ options }).values;
    const previewPort = parsePreviewPort(port);
    const controlPort = getControlPort(previewPort);
    await assertPortIsFree(previewPort);
    await assertPortIsFree(controlPort);
    await startControlServer(home, { controlPort, previewPort });
    await startPreviewScenario(home);
    console.log(`\n  App preview:     http://localhost:${previewPort}`);
    console.log(`  Control page:    http://localhost:${controlPort}`);
    console.log(`  Pairing PIN:     ${SIMULATED_PIN}`);
    if (host !== undefined) await exposeBox(home.pc, host);
    console.log('\n  The first page load bundles the app and can take a minute.\n');
    process.exitCode = await runPreviewBundler(previewPort);
  } catch (error) {
    console.error(String(error));
    process.exitCode = 1;
  }
  await home.destroyDevices();
  process.exit();
}

void main();
