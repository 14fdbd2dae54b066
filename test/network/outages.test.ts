import {
  GAMEPAD_AXIS_RANGES,
  GAMEPAD_BUTTON_EVENTS,
} from '@armrest/agent/src/input/deviceDescriptors';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import type { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { HEARTBEAT_INTERVAL_MS, waitForDelay } from '@armrest/shared';
import { compileTimestampingAgent } from '../benchmarks/fixtures/executables';
import { connectInputChannel, waitForPong } from '../support/agent/connectInputChannel';
import { registerCleanup } from '../support/cleanup';
import { BOX_IP } from './harness/homeNetwork';
import { startPhoneServices } from './harness/phoneServices';
import { createTestNetwork, pairPhone, startAgentOnHost } from './harness/testNetwork';
import { startTimestampingBox } from './harness/timestampingBox';

const COMPILE_TIMEOUT_MS = 300_000;

async function startConnectedChannel() {
  const network = createTestNetwork();
  const services = await startPhoneServices(network);
  const { client, stopBox } = await startTimestampingBox(network.addHost(BOX_IP), services);
  registerCleanup(stopBox);
  const channel = await connectInputChannel(client);
  registerCleanup(() => channel.closeChannel());
  // An outage that starts just after a pong ends before the heartbeat timeout, so TCP delivers its backlog.
  await waitForPong(channel);

  async function runOutage(durationMs: number, sendInput: (channel: InputChannel) => void) {
    network.setPacketLoss(100);
    const startTimeMs = Date.now();
    sendInput(channel);
    await waitForDelay(durationMs);
    network.setPacketLoss(0);
    await waitForPong(channel);
    return { startTimeMs };
  }

  async function readEvents() {
    await waitForPong(channel);
    return (await stopBox()).flatMap(({ timeMs, events }) =>
      events.map((event) => ({ ...event, timeMs })),
    );
  }

  return { channel, runOutage, readEvents };
}

function sendEachInputType(channel: InputChannel): void {
  channel.tapButton('A');
  channel.tapButton('A');
  channel.movePointer(40, 40);
  channel.scrollWheel(1);
  channel.clickMouseButton('left');
  channel.pressKey('Enter');
}

beforeAll(compileTimestampingAgent, COMPILE_TIMEOUT_MS);

test('a request times out during an outage, and the next one succeeds after it', async () => {
  const network = createTestNetwork();
  const agent = await startAgentOnHost(network.addHost(BOX_IP));
  const { client, pairedAgent } = await pairPhone(await startPhoneServices(network), agent);
  await fetchAgentInfo(client);

  network.setPacketLoss(100);
  const lostRequest = fetchAgentInfo(client, { timeoutMs: 500 });
  await expect(lostRequest).rejects.toMatchObject({ errorCode: 'no_response' });
  network.setPacketLoss(0);

  expect(await fetchAgentInfo(client)).toMatchObject({ serviceName: pairedAgent.serviceName });
});

test.each([1000, 3000])(
  'input from an outage of %d ms is dropped, and new input is applied',
  async (durationMs) => {
    const { channel, runOutage, readEvents } = await startConnectedChannel();

    await runOutage(durationMs, sendEachInputType);
    channel.tapButton('B');

    const events = await readEvents();
    expect(events.filter(({ value }) => value !== 0)).toMatchObject([GAMEPAD_BUTTON_EVENTS.B]);
  },
);

test('controls whose releases are lost return to neutral within one heartbeat', async () => {
  const { channel, runOutage, readEvents } = await startConnectedChannel();
  channel.setAxes({ RT: 1 });
  channel.setButton('A', true);
  await waitForPong(channel);

  const { startTimeMs } = await runOutage(3000, () => channel.releaseInputs());

  const [buttonRelease, triggerRelease] = (await readEvents()).filter(({ value }) => value === 0);
  expect(buttonRelease).toMatchObject({ code: GAMEPAD_BUTTON_EVENTS.A.code, value: 0 });
  expect(triggerRelease).toMatchObject({ code: GAMEPAD_AXIS_RANGES.RT.code, value: 0 });
  expect(triggerRelease?.timeMs).toBeLessThan(startTimeMs + HEARTBEAT_INTERVAL_MS);
});
