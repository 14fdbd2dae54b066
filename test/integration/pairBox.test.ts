import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { pairBox } from '@armrest/mobile/src/runtime/pairBox';
import {
  createPinAttemptsStore,
  findAttemptLimit,
} from '@armrest/mobile/src/store/pinAttemptsStore';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone } from '../support/phone/seedPhone';
import { seedPinFailures } from '../support/agent/seedPinFailures';

const INCORRECT_PIN = '111111';

async function startUnpairedPhone(failureCount = 0) {
  const home = createTestHome();
  await home.startBox(home.pc);
  await seedPinFailures(home.pc, failureCount);
  const target = await home.pc.openPairing();
  const core = await createCoreRuntime(createTestPhone(home).platform);
  const runtime = { ...core, pinAttemptsStore: createPinAttemptsStore() };
  const abortController = new AbortController();
  const { signal } = abortController;
  const chooseBoxId = jest.fn();
  return {
    ...runtime,
    chooseBoxId,
    simulatedBox: home.pc,
    abortController,
    submitPin: (pin: string) => pairBox(runtime, { target, pin, chooseBoxId, signal }),
    getAttemptLimit: () => findAttemptLimit(runtime.pinAttemptsStore.getState(), target),
  };
}

test.each([
  [3, 'incorrect_pin', { isLastAttempt: false }],
  [4, 'pairing_locked', { lock: { durationS: 60 } }],
  [13, 'incorrect_pin', { isLastAttempt: true }],
  [14, 'cancelled', { isLastAttempt: true }],
])(
  'after %i failures, an incorrect PIN rejects as %s',
  async (failureCount, errorCode, expectedLimit) => {
    const { submitPin, getAttemptLimit } = await startUnpairedPhone(failureCount);

    await expect(submitPin(INCORRECT_PIN)).rejects.toMatchObject({ errorCode });

    expect(getAttemptLimit()).toMatchObject(expectedLimit);
  },
);

test('the warning does not use up the last attempt', async () => {
  const { submitPin } = await startUnpairedPhone(14);
  await expect(submitPin(INCORRECT_PIN)).rejects.toThrow();

  expect(await submitPin(SIMULATED_PIN)).toMatchObject({ isNewBox: true });
});

test('an incorrect PIN after the warning reports that pairing is disabled', async () => {
  const { submitPin, getAttemptLimit } = await startUnpairedPhone(13);
  await expect(submitPin(INCORRECT_PIN)).rejects.toThrow();

  await expect(submitPin(INCORRECT_PIN)).rejects.toMatchObject({ errorCode: 'pairing_disabled' });

  expect(getAttemptLimit()).toEqual({ isLastAttempt: false });
});

test('an abort before the PIN is submitted pairs nothing', async () => {
  const { submitPin, abortController, simulatedBox } = await startUnpairedPhone();

  const pairing = submitPin(SIMULATED_PIN);
  abortController.abort();

  await expect(pairing).rejects.toThrow('PIN was not submitted');
  expect(simulatedBox.agent.listDevices()).toEqual([]);
});

test('an abort after the PIN was submitted saves nothing and revokes the token', async () => {
  const { submitPin, abortController, simulatedBox, boxesStore, pinAttemptsStore } =
    await startUnpairedPhone();
  // The store changes immediately before the PIN is submitted.
  pinAttemptsStore.subscribe(() => queueMicrotask(() => abortController.abort()));

  await expect(submitPin(SIMULATED_PIN)).rejects.toThrow('Pairing was aborted');

  expect(boxesStore.getState().boxes).toEqual([]);
  expect(simulatedBox.agent.listDevices()).toEqual([]);
});

test('an agent with a saved key updates its box without a question', async () => {
  const { submitPin, simulatedBox, chooseBoxId } = await startUnpairedPhone();
  await submitPin(SIMULATED_PIN);
  await simulatedBox.openPairing();

  expect(await submitPin(SIMULATED_PIN)).toMatchObject({ isNewBox: false });
  expect(chooseBoxId).not.toHaveBeenCalled();
});

describe("an agent with a new key and a saved box's hostname, IP and MAC address", () => {
  async function pairAndChangeKey() {
    const phone = await startUnpairedPhone();
    const { box } = await phone.submitPin(SIMULATED_PIN);
    await phone.simulatedBox.reinstallAgent();
    await phone.simulatedBox.openPairing();
    return { ...phone, box };
  }

  test('leaves that box paired when the user calls it a new box', async () => {
    const { submitPin, box, boxesStore, platform } = await pairAndChangeKey();

    const { box: newBox } = await submitPin(SIMULATED_PIN);

    expect(boxesStore.getState().boxes).toEqual([box, newBox]);
    expect(await platform.keychain.getSecret(box.tokenRef)).not.toBeNull();
  });

  test('updates that box when the user chooses it', async () => {
    const { submitPin, box, chooseBoxId } = await pairAndChangeKey();
    chooseBoxId.mockResolvedValue(box.id);

    expect(await submitPin(SIMULATED_PIN)).toMatchObject({ box: { id: box.id }, isNewBox: false });
  });
});
