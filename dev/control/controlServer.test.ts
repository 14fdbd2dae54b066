import { once } from 'node:events';
import { get } from 'node:http';
import { WebSocket } from 'ws';
import { SimulatedHome } from '../simulatedHome';
import { startControlServer } from './controlServer';

const PREVIEW_PORT = 9100;
const FOREIGN_ORIGIN = 'http://other.example';

let home;
let server;

beforeEach(async () => {
  home = new SimulatedHome();
  server = await startControlServer(home, { controlPort: 0, previewPort: PREVIEW_PORT });
});

afterEach(async () => {
  server.stopServer();
  await home.destroyDevices();
});

function postGoOffline(origin) {
  return fetch(`http://127.0.0.1:${server.port}/`, {
    method: 'POST',
    headers: { origin },
    body: new URLSearchParams({ title: 'Phone', label: 'Go offline' }),
  });
}

function openBridge(origin) {
  return new WebSocket(`ws://127.0.0.1:${server.port}/bridge`, { origin });
}

test("runs a control that the page's own form posts", async () => {
  await postGoOffline(`http://127.0.0.1:${server.port}`);

  expect(home.conditions.getState().isOffline).toBe(true);
});

test('ignores a form of another origin', async () => {
  await postGoOffline(FOREIGN_ORIGIN);

  expect(home.conditions.getState().isOffline).toBe(false);
});

test('refuses a request for another host name', async () => {
  const request = get({ host: '127.0.0.1', port: server.port, headers: { host: 'other.example' } });

  const [response] = await once(request, 'response');

  expect(response.resume().statusCode).toBe(403);
});

test('refuses a bridge connection of another origin', async () => {
  await expect(once(openBridge(FOREIGN_ORIGIN), 'open')).rejects.toThrow('401');
});

test('the bridge refuses a loopback port that no simulated device has registered', async () => {
  const bridge = openBridge(`http://localhost:${PREVIEW_PORT}`);
  await once(bridge, 'open');

  bridge.send(
    JSON.stringify({
      kind: 'tcp',
      options: { host: '127.0.0.1', port: server.port, timeoutMs: 1000 },
    }),
  );

  const [message] = await once(bridge, 'message');
  expect(JSON.parse(message)).toMatchObject({ isConnected: false });
});
