import { FakeGoogleTv } from '@armrest/dev/fakeTv/fakeGoogleTv';
import { getTlsIdentity, seedGoogleTvIdentity } from '@armrest/dev/fakeTv/tlsIdentities';
import { loadClientIdentity } from '@armrest/mobile/src/services/tv/googleTv/clientIdentity';
import type { TvClient } from '@armrest/mobile/src/services/tv/tv.types';
import { PAIRING_TIMEOUT_MS, REPLY_TIMEOUT_MS } from '@armrest/mobile/src/services/tv/tvTimeouts';
import { waitUntil } from '../../support/waitUntil';
import { startTvAndPhone, type TvTestPhone } from './tvTestPhone';

let tv: FakeGoogleTv;
let phone: TvTestPhone;

beforeEach(async () => {
  ({ tv, phone } = await startTvAndPhone(FakeGoogleTv));
});

/** `outcome` resolves to the endpoint or to the error. */
async function openCodeDialog(signal?: AbortSignal) {
  await seedGoogleTvIdentity(phone.platform.keychain);
  const onStep = jest.fn();
  const client = phone.createClient({ kind: 'googletv', ip: tv.ip });
  const outcome = client.pairTv({ onStep, signal }).catch((error: unknown) => error);
  await waitUntil(() => onStep.mock.lastCall[0].name === 'awaiting_code');
  const submitCode: (code: string) => void = onStep.mock.lastCall[0].submitCode;
  return { outcome, submitCode, code: tv.pairingCode ?? '' };
}

function changeFirstDigit(hex: string): string {
  return (hex.startsWith('0') ? '1' : '0') + hex.slice(1);
}

/** Submits the one code with `nonce` whose checksum passes on the phone. */
function submitCodeWithNonce(submitCode: (code: string) => void, nonce: string) {
  const checksums = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
  return Promise.allSettled(checksums.map(async (checksum) => submitCode(checksum + nonce)));
}

async function pressKeyRepeatedly(client: TvClient, pressCount: number, intervalMs: number) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
    await client.pressKey('down');
    await waitUntil(() => tv.recordedKeys.length > pressIndex);
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

describe('the code dialog', () => {
  test('accepts the code in lowercase', async () => {
    const { outcome, submitCode, code } = await openCodeDialog();

    submitCode(code.toLowerCase());

    await expect(outcome).resolves.toMatchObject({ kind: 'googletv', ip: tv.ip });
  });

  test('stays open after a mistyped code', async () => {
    const { outcome, submitCode, code } = await openCodeDialog();

    expect(() => submitCode(changeFirstDigit(code))).toThrow(
      expect.objectContaining({ errorCode: 'wrong_code' }),
    );
    submitCode(code);

    await expect(outcome).resolves.toMatchObject({ kind: 'googletv' });
  });

  test('reports a wrong code that only the TV can detect', async () => {
    const { outcome, submitCode, code } = await openCodeDialog();

    await submitCodeWithNonce(submitCode, changeFirstDigit(code.slice(2)));

    await expect(outcome).resolves.toMatchObject({ errorCode: 'wrong_code' });
  });

  test('is reported as denied when cancelled on the TV', async () => {
    const { outcome } = await openCodeDialog();

    tv.cancelPairing();

    await expect(outcome).resolves.toMatchObject({ errorCode: 'denied' });
  });

  test('is reported as unreachable when the TV loses power', async () => {
    const { outcome } = await openCodeDialog();

    tv.setState({ power: 'off' });

    await expect(outcome).resolves.toMatchObject({ errorCode: 'unreachable' });
  });

  test('is reported as unreachable when the TV does not acknowledge the code', async () => {
    const { outcome, submitCode, code } = await openCodeDialog();
    tv.isUnresponsive = true;

    submitCode(code);
    await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

    await expect(outcome).resolves.toMatchObject({ errorCode: 'unreachable' });
  });

  test('times out when no code is typed', async () => {
    const { outcome } = await openCodeDialog();

    jest.advanceTimersByTime(PAIRING_TIMEOUT_MS);

    await expect(outcome).resolves.toMatchObject({ errorCode: 'timed_out' });
  });

  test('closes when cancelled on the phone', async () => {
    const abortController = new AbortController();
    const { outcome } = await openCodeDialog(abortController.signal);

    abortController.abort();
    await waitUntil(() => tv.pairingCode === null);

    await expect(outcome).resolves.toMatchObject({ errorCode: 'cancelled' });
  });
});

test('keeps the identity of a pairing that is cancelled during key generation', async () => {
  const abortController = new AbortController();
  phone.platform.generateRsaPrivateKey = async () => {
    abortController.abort();
    return getTlsIdentity('phone').privateKeyPem;
  };
  const client = phone.createClient({ kind: 'googletv', ip: tv.ip });

  const pairing = client.pairTv({ onStep: jest.fn(), signal: abortController.signal });

  await expect(pairing).rejects.toMatchObject({ errorCode: 'cancelled' });
  await waitUntil(async () => (await loadClientIdentity(phone.platform.keychain)) !== null);
});

test.each(['split', 'joined'] as const)('pairs and controls with %s frames', async (frameMode) => {
  tv.frameMode = frameMode;
  const client = await phone.connectTv(tv);

  await client.stepVolume('up');
  await waitUntil(() => client.getState().volume === 19);

  expect(client.getState()).toMatchObject({ connection: 'connected', power: 'on' });
});

test('stays connected while keys every 600 ms suppress the pings', async () => {
  const client = await phone.connectTv(tv);
  const onChange = jest.fn();
  client.subscribe(onChange);

  await pressKeyRepeatedly(client, 40, 600);

  expect(tv.acknowledgedPingCount).toBe(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('reads a TV that hangs as unreachable while keys keep coming', async () => {
  const client = await phone.connectTv(tv);
  tv.isUnresponsive = true;

  await pressKeyRepeatedly(client, 4, 2200);
  await waitUntil(() => client.getState().connection !== 'connected');

  expect(client.getState().connection).toBe('unreachable');
});

test('learns the network MAC address of a TV that was saved without one', async () => {
  const { endpoint } = await phone.pairTv(tv);

  await phone.createClient({ ...endpoint, macAddresses: [] }).connect();
  await waitUntil(() => phone.onEndpointChange.mock.calls.length > 0);

  expect(phone.onEndpointChange).toHaveBeenCalledWith({ macAddresses: tv.macAddresses });
});

test('answers each ping', async () => {
  const client = await phone.connectTv(tv);
  await waitUntil(() => tv.acknowledgedPingCount >= 1);

  jest.advanceTimersByTime(5000);
  await waitUntil(() => tv.acknowledgedPingCount >= 2);

  expect(client.getState().connection).toBe('connected');
});

test.each([
  ['obeys', false, 'HDMI_3'],
  ['ignores', true, 'HDMI_2'],
])(
  'never confirms an input key that the TV %s',
  async (_verb, ignoresInputKeys, expectedInputId) => {
    tv.ignoresInputKeys = ignoresInputKeys;
    const client = await phone.connectTv(tv);

    await expect(client.setInput('HDMI_3')).resolves.toBe('sent');
    await waitUntil(() => tv.recordedKeys.includes('TV_INPUT_HDMI_3'));

    expect(tv.getState().inputId).toBe(expectedInputId);
    expect(client.getState()).toMatchObject({ currentInputId: null, isInputKnown: false });
  },
);
