import { NEUTRAL_PAD_STATE } from '@armrest/dev/simulatedBox/input/deviceState';
import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import {
  gamepadAxisSchema,
  gamepadButtonSchema,
  HEARTBEAT_INTERVAL_MS,
  mouseButtonSchema,
  type GamepadAxis,
  type GamepadButton,
  type MouseButton,
} from '@armrest/shared';
import fc from 'fast-check';
import { createInMemoryBox, DEVICE_CREATION_MS } from '../support/agent/createInMemoryBox';
import { InMemoryInputClient } from '../support/agent/inMemoryInputClient';

const SEED = 20_360;
// Covers a heartbeat timeout, the longest backoff and a device creation.
const RECOVERY_MS = 10_000;
const NEUTRAL_INPUTS = { pad: NEUTRAL_PAD_STATE, mouseButtons: [] };

const { machine, systemd, input, createRegistry } = createInMemoryBox();

async function startScenario() {
  const client = new InMemoryInputClient(createRegistry());
  const channel = new InputChannel(client);
  /** One function per finger on the screen, which sends what lifting that finger sends. */
  const pendingReleases: (() => void)[] = [];
  channel.setPadMode('always');
  channel.openChannel();
  await jest.advanceTimersByTimeAsync(2 * DEVICE_CREATION_MS);
  return { client, channel, pendingReleases };
}

type Scenario = Awaited<ReturnType<typeof startScenario>>;

interface StepParameters {
  button: GamepadButton;
  mouseButton: MouseButton;
  axis: GamepadAxis;
  /** The delay before the next step. */
  delayMs: number;
}

const stepParameters = fc.record<StepParameters>({
  button: fc.constantFrom(...gamepadButtonSchema.options),
  mouseButton: fc.constantFrom(...mouseButtonSchema.options),
  axis: fc.constantFrom(...gamepadAxisSchema.options),
  delayMs: fc.constantFrom(0, 3, 20, 200, 600, 1500, 5000),
});

type Operations = Record<string, (scenario: Scenario, parameters: StepParameters) => void>;

const TOUCHES: Operations = {
  pressButton({ channel, pendingReleases }, { button }) {
    channel.setButton(button, true);
    pendingReleases.push(() => channel.setButton(button, false));
  },
  deflectAxis({ channel, pendingReleases }, { axis }) {
    channel.setAxes({ [axis]: 0.75 });
    pendingReleases.push(() => channel.setAxes({ [axis]: 0 }));
  },
  pressMouseButton({ channel, pendingReleases }, { mouseButton }) {
    channel.setMouseButton(mouseButton, true);
    pendingReleases.push(() => channel.setMouseButton(mouseButton, false));
  },
  liftOldestFinger: ({ pendingReleases }) => pendingReleases.shift()?.(),
  liftNewestFinger: ({ pendingReleases }) => pendingReleases.pop()?.(),
  tapButton: ({ channel }, { button }) => channel.tapButton(button),
  openQuickAccess: ({ channel }) => channel.openQuickAccess(),
};

const FAULTS: Operations = {
  resetSocket: ({ client }) => client.resetLatestSocket(),
  makeSocketHalfOpen: ({ client }) => client.makeLatestSocketHalfOpen(),
  changeSession: () => systemd.setSession(systemd.getSession() === 'game' ? 'desktop' : 'game'),
  performDeepReset: ({ channel }) => channel.performDeepReset(),
  reopenChannel({ channel }) {
    channel.closeChannel();
    channel.openChannel();
  },
};

const OPERATIONS = { ...TOUCHES, ...FAULTS };

function generateStep(operations: Operations) {
  return fc.record({
    name: fc.constantFrom(...Object.keys(operations)),
    parameters: stepParameters,
  });
}

async function runStepsAndLiftFingers(
  scenario: Scenario,
  steps: { name: string; parameters: StepParameters }[],
) {
  for (const { name, parameters } of steps) {
    OPERATIONS[name](scenario, parameters);
    await jest.advanceTimersByTimeAsync(parameters.delayMs);
  }
  for (const sendRelease of scenario.pendingReleases.splice(0)) sendRelease();
  await jest.advanceTimersByTimeAsync(RECOVERY_MS);
}

function readInputs() {
  return { pad: input.getPadState(), mouseButtons: input.getMouseState()?.pressedButtons };
}

async function closeAndAwaitRetention({ channel }: Scenario) {
  channel.closeChannel();
  await jest.advanceTimersByTimeAsync(31_000);
}

jest.useFakeTimers();
afterAll(() => machine.removePath('/'));

describe('an outage', () => {
  let scenario: Scenario;

  beforeEach(async () => {
    scenario = await startScenario();
  });

  afterEach(() => closeAndAwaitRetention(scenario));

  test.each([
    [490, ['A']],
    [510, []],
  ])('that delays a press by %d ms leaves %j pressed', async (durationMs, expectedButtons) => {
    scenario.client.startOutage(durationMs);

    scenario.channel.setButton('A', true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(input.getPadState()?.pressedButtons).toEqual(expectedButtons);
  });

  test('that delays a release by 1 s still releases the button', async () => {
    scenario.channel.setButton('A', true);
    scenario.channel.setButton('B', true);
    scenario.client.startOutage(1000);

    scenario.channel.setButton('A', false);
    await jest.advanceTimersByTimeAsync(1010);

    expect(input.getPadState()?.pressedButtons).toEqual(['B']);
  });

  test('returns held controls to neutral within one heartbeat', async () => {
    scenario.channel.setButton('A', true);
    scenario.channel.setMouseButton('left', true);
    scenario.channel.setAxes({ RT: 1 });

    scenario.client.startOutage(RECOVERY_MS);
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    expect(readInputs()).toEqual(NEUTRAL_INPUTS);
  });

  test('is followed by the position of a held stick, and by no second press', async () => {
    scenario.channel.setButton('A', true);
    scenario.channel.setAxes({ LX: 1 });

    scenario.client.startOutage(2000);
    await jest.advanceTimersByTimeAsync(2300);

    expect(input.getPadState()).toMatchObject({ pressedButtons: [], axes: { LX: 1 } });
  });
});

test('a button stays pressed for as long as it is held on a working link', async () => {
  const scenario = await startScenario();

  scenario.channel.setButton('A', true);
  await jest.advanceTimersByTimeAsync(RECOVERY_MS);
  const padState = input.getPadState();
  await closeAndAwaitRetention(scenario);

  expect(padState?.pressedButtons).toEqual(['A']);
});

test('the pad is neutral once all fingers lift, after any sequence of touches and faults', async () => {
  const sequences = fc.array(generateStep(OPERATIONS), { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(sequences, async (steps) => {
    const scenario = await startScenario();

    await runStepsAndLiftFingers(scenario, steps);
    const inputs = readInputs();
    await closeAndAwaitRetention(scenario);

    expect(inputs).toEqual(NEUTRAL_INPUTS);
  });

  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('one channel recovers from 1,000 faults with no stuck input and no leaked resource', async () => {
  const scenario = await startScenario();
  const rounds = fc.tuple(generateStep(TOUCHES), generateStep(FAULTS), generateStep(TOUCHES));
  const property = fc.asyncProperty(rounds, async (steps) => {
    await runStepsAndLiftFingers(scenario, steps);

    expect(readInputs()).toEqual(NEUTRAL_INPUTS);
    expect(scenario.channel.statusStore.getState().state).toBe('connected');
  });

  await fc.assert(property, { seed: SEED, numRuns: 1000 });
  await closeAndAwaitRetention(scenario);

  const { createdCount, destroyedCount } = input.getDeviceCounts();
  expect(destroyedCount).toBe(createdCount);
  expect(scenario.client.countOpenSockets()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
