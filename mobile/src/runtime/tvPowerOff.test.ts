import '../locales/i18n';
import { createStore } from 'zustand';
import { TvError } from '../services/tv/tvError';
import { createPhoneStore } from '../store/phoneStore';
import { createPlayStore } from '../store/playStore';
import { createToastStore } from '../store/toastStore';
import { getTvPowerOffReason, sendWithTvPowerOff } from './tvPowerOff';

const LG_TV = { kind: 'webos', linkedInputId: 'HDMI_2', adapterBoxId: null };
const SAMSUNG_TV = { kind: 'tizen', linkedInputId: null, adapterBoxId: null };
const CEC_TV = { kind: 'cec', linkedInputId: 'HDMI', adapterBoxId: 'box' };
const ON_STATE = { connection: 'connected', power: 'on', isScreenOff: false, isInputKnown: false };

function createFixture(tv) {
  const calls: string[] = [];
  const runtime = {
    phoneStore: createPhoneStore(),
    playStore: createPlayStore(),
    toastStore: createToastStore(),
    tvsStore: createStore(() => ({ retainClient: () => jest.fn() })),
  };
  const setPower = jest.fn(async () => calls.push('tv'));
  const sendRequest = jest.fn(async () => calls.push('box'));
  const client = { getState: () => ON_STATE, setPower };
  const sendSleep = (isDeferred = false) =>
    sendWithTvPowerOff(runtime, { ...tv, linkedBoxId: 'box', client }, { sendRequest, isDeferred });
  return { ...runtime, calls, client, setPower, sendRequest, sendSleep };
}

test.each([
  ['showingBox', LG_TV, { isInputKnown: true, currentInputId: 'HDMI_2' }],
  [null, LG_TV, { isInputKnown: true, currentInputId: 'HDMI_1' }],
  ['inputUnknown', SAMSUNG_TV, {}],
  [null, SAMSUNG_TV, { power: 'off' }],
  [null, SAMSUNG_TV, { isScreenOff: true }],
  ['behindAdapter', CEC_TV, {}],
  [null, CEC_TV, { connection: 'unreachable' }],
])('the reason is %s for the TV %j in the state %j', (expectedReason, tv, readings) => {
  expect(getTvPowerOffReason(tv, { ...ON_STATE, ...readings })).toBe(expectedReason);
});

test.each([
  ['a sleep with a network TV', ['box', 'tv'], SAMSUNG_TV, false],
  ['a sleep with an HDMI-CEC TV', ['tv', 'box'], CEC_TV, false],
  ['a timer with an HDMI-CEC TV', ['box', 'tv'], CEC_TV, true],
])('%s sends its commands in the order %j', async (_description, expected, tv, isDeferred) => {
  const { calls, sendSleep } = createFixture(tv);

  await sendSleep(isDeferred);

  expect(calls).toEqual(expected);
});

test('locking the phone before the box has gone down turns off a network TV', async () => {
  const { phoneStore, setPower, sendRequest, sendSleep } = createFixture(SAMSUNG_TV);
  sendRequest.mockReturnValue(new Promise(jest.fn()));
  const result = sendSleep();

  phoneStore.setState({ isInForeground: false });
  await result;

  expect(setPower).toHaveBeenCalledTimes(1);
});

test('a game that is tapped while the box goes to sleep keeps the TV on', async () => {
  const { playStore, setPower, sendSleep } = createFixture(SAMSUNG_TV);
  const result = sendSleep();

  playStore.setState({ sequence: { boxId: 'box' } });
  await result;

  expect(setPower).not.toHaveBeenCalled();
});

test('a failure of an HDMI-CEC TV does not prevent the sleep', async () => {
  const { setPower, sendRequest, sendSleep } = createFixture(CEC_TV);
  setPower.mockRejectedValue(new TvError('unreachable', 'TV did not acknowledge the message'));

  await sendSleep();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test("the box's success toast does not replace the failure of an HDMI-CEC TV", async () => {
  const { toastStore, setPower, sendRequest, sendSleep } = createFixture(CEC_TV);
  setPower.mockRejectedValue(new TvError('unreachable', 'TV did not acknowledge the message'));
  sendRequest.mockImplementation(async () => toastStore.getState().showToast('success', 'Asleep'));

  await sendSleep();

  expect(toastStore.getState().toast.message).toMatch(/^The TV stayed on/);
});

test('a sleep that awaits an HDMI-CEC TV is not sent after a return from the background', async () => {
  const { phoneStore, toastStore, setPower, sendRequest, sendSleep } = createFixture(CEC_TV);
  setPower.mockRejectedValue(new TvError('cancelled', 'TV operation was cancelled'));
  const result = sendSleep();

  phoneStore.setState({ isInForeground: false });
  phoneStore.setState({ isInForeground: true });
  await result;

  expect(sendRequest).not.toHaveBeenCalled();
  expect(toastStore.getState().toast.message).toMatch(/^The box is still on/);
});

test.each([SAMSUNG_TV, CEC_TV])(
  'reports a $kind TV that accepts the command and stays on',
  async (tv) => {
    const { toastStore, setPower, sendRequest, sendSleep } = createFixture(tv);
    const showToast = jest.spyOn(toastStore.getState(), 'showToast');
    setPower.mockRejectedValue(new TvError('power_off_failed', 'TV did not turn off'));

    await sendSleep();

    expect(sendRequest).toHaveBeenCalledTimes(1);
    expect(showToast).toHaveBeenCalledWith('error', expect.stringMatching(/^The TV stayed on/));
  },
);
