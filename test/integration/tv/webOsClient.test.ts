import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import '@armrest/mobile/src/locales/i18n';
import { describeTvError } from '@armrest/mobile/src/services/tv/describeTvError';
import { PAIRING_TIMEOUT_MS, REPLY_TIMEOUT_MS } from '@armrest/mobile/src/services/tv/tvTimeouts';
import { waitUntil } from '../../support/waitUntil';
import { startTvAndPhone, type TvTestPhone } from './tvTestPhone';

let tv: FakeWebOsTv;
let phone: TvTestPhone;

beforeEach(async () => {
  ({ tv, phone } = await startTvAndPhone(FakeWebOsTv));
});

/** `outcome` resolves to the endpoint or to the error. */
async function openPrompt(signal?: AbortSignal) {
  tv.prompt.automaticAnswer = 'ignore';
  const onStep = jest.fn();
  const client = phone.createClient({ kind: 'webos', ip: tv.ip, clientKeyRef: 'tvKey.test' });
  const outcome = client.pairTv({ onStep, signal }).catch((error: unknown) => error);
  await waitUntil(() => onStep.mock.lastCall[0].name === 'awaiting_acceptance');
  return { outcome };
}

describe('the prompt', () => {
  test('yields the MAC addresses and a key in the keychain when accepted', async () => {
    const { outcome } = await openPrompt();

    tv.prompt.accept();

    await expect(outcome).resolves.toMatchObject({
      kind: 'webos',
      ip: tv.ip,
      clientKeyRef: 'tvKey.test',
      macAddresses: tv.macAddresses,
      requiresTls: true,
    });
    expect(tv.prompt.clientKeys).toContain(await phone.platform.keychain.getSecret('tvKey.test'));
  });

  test('is reported as denied', async () => {
    const { outcome } = await openPrompt();

    tv.prompt.deny();

    await expect(outcome).resolves.toMatchObject({ errorCode: 'denied' });
  });

  test('times out when ignored', async () => {
    const { outcome } = await openPrompt();

    jest.advanceTimersByTime(PAIRING_TIMEOUT_MS);

    await expect(outcome).resolves.toMatchObject({ errorCode: 'timed_out' });
  });

  test('closes its socket when cancelled on the phone', async () => {
    const abortController = new AbortController();
    const { outcome } = await openPrompt(abortController.signal);

    abortController.abort();
    await waitUntil(() => tv.openSocketCount === 0);

    await expect(outcome).resolves.toMatchObject({ errorCode: 'cancelled' });
  });

  test('appears only once on a TV that forgot the phone', async () => {
    const { client } = await phone.pairTv(tv);
    tv.clearPairings();
    tv.prompt.shownCount = 0;

    await client.connect();
    await client.connect();

    expect(tv.prompt.shownCount).toBe(1);
  });
});

describe('the port rule', () => {
  test.each([
    ['old', false],
    ['transitional', true],
    ['new', true],
  ] as const)('pairs %s firmware with requiresTls=%s', async (firmware, requiresTls) => {
    tv.setFirmware(firmware);

    await expect(phone.pairTv(tv)).resolves.toMatchObject({ endpoint: { requiresTls } });
  });

  test('never opens port 3000 after pairing on port 3001', async () => {
    const { client } = await phone.pairTv(tv);
    const connectTcp = jest.spyOn(phone.platform.sockets, 'connectTcp');
    tv.setFirmware('old');

    await expect(client.connect()).resolves.toMatchObject({ connection: 'unreachable' });
    expect(connectTcp).not.toHaveBeenCalledWith(expect.objectContaining({ port: 3000 }));
  });

  test('requires TLS once a firmware update adds port 3001', async () => {
    tv.setFirmware('old');
    const { client } = await phone.pairTv(tv);
    tv.setFirmware('transitional');

    await client.connect();

    expect(phone.onEndpointChange).toHaveBeenCalledWith(
      expect.objectContaining({ requiresTls: true }),
    );
  });
});

describe.each(['old', 'new'] as const)('%s firmware', (firmware) => {
  beforeEach(() => tv.setFirmware(firmware));

  test('reports its whole state when connect resolves', async () => {
    const { client } = await phone.pairTv(tv);

    await expect(client.connect()).resolves.toMatchObject({
      connection: 'connected',
      power: 'on',
      volume: 18,
      isMuted: false,
      inputs: expect.arrayContaining([{ id: 'HDMI_2', label: 'HDMI 2' }]),
      currentInputId: 'HDMI_2',
      isInputKnown: true,
    });
  });

  test('reports no level for a soundbar on ARC', async () => {
    tv.setSoundbar(true);
    const client = await phone.connectTv(tv);

    await expect(client.stepVolume('up')).resolves.toBe('sent');
    expect(client.getState().volume).toBeNull();
  });

  test('confirms an input change', async () => {
    const client = await phone.connectTv(tv);

    await expect(client.setInput('HDMI_3')).resolves.toBe('confirmed');
    expect(tv.getState().inputId).toBe('HDMI_3');
  });

  test('confirms a shutdown although turnOff gets no reply', async () => {
    const client = await phone.connectTv(tv);

    await expect(client.setPower(false)).resolves.toBe('confirmed');
    await waitUntil(() => tv.getState().power === 'off');
  });

  test('is not turned on by a request to turn off in Active Standby', async () => {
    tv.setState({ power: 'standby' });
    const client = await phone.connectTv(tv);

    await client.setPower(false);
    await client.setMute(true);

    expect(tv.getState().power).toBe('standby');
  });
});

test('reads the power state again when the subscription update is still in flight', async () => {
  const client = await phone.connectTv(tv);

  tv.setState({ power: 'standby' });
  await client.setPower(false);
  await client.setMute(true);

  expect(tv.getState().power).toBe('standby');
});

test('reads Screen Off mode as on', async () => {
  tv.setState({ power: 'screen_off' });

  const client = await phone.connectTv(tv);

  expect(client.getState()).toMatchObject({ power: 'on', isScreenOff: true });
});

describe.each(['too many pairing requests', 'access denied'])('the refusal "403 %s"', (reason) => {
  test('is quoted when pairing', async () => {
    tv.refusalReason = reason;

    const error = await phone.pairTv(tv).catch((pairingError: unknown) => pairingError);

    expect(describeTvError(error, 'webos')).toBe(`The TV refused this phone: “${reason}”.`);
  });

  test('is reported for a stored key, which stays valid', async () => {
    const { client } = await phone.pairTv(tv);
    tv.refusalReason = reason;
    await expect(client.connect()).resolves.toMatchObject({ accessError: { reason } });

    tv.refusalReason = null;

    await expect(client.connect()).resolves.toMatchObject({
      connection: 'connected',
      accessError: null,
    });
  });
});

test('turns on a blanked screen', async () => {
  tv.setState({ power: 'screen_off' });
  const client = await phone.connectTv(tv);

  await expect(client.setPower(true)).resolves.toBe('confirmed');
  expect(tv.getState().power).toBe('on');
});

test('keeps the key while the TV is booting', async () => {
  const { client } = await phone.pairTv(tv);
  tv.isBooting = true;
  await expect(client.connect()).resolves.toMatchObject({ connection: 'unreachable' });

  tv.isBooting = false;

  await expect(client.connect()).resolves.toMatchObject({ connection: 'connected' });
});

test('stays connected while the TV answers pings', async () => {
  const client = await phone.connectTv(tv);

  jest.advanceTimersByTime(10_000);
  await client.stepVolume('up');
  jest.advanceTimersByTime(6000);

  expect(client.getState().connection).toBe('connected');
});

test('reads a TV as unreachable as soon as a command times out', async () => {
  const client = await phone.connectTv(tv);
  tv.isUnresponsive = true;

  const result = client.setMute(true).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  await expect(result).resolves.toMatchObject({ errorCode: 'unreachable' });
  expect(client.getState().connection).toBe('unreachable');
});

test('reports an input that the TV refuses', async () => {
  const client = await phone.connectTv(tv);

  await expect(client.setInput('HDMI_9')).rejects.toMatchObject({ errorCode: 'rejected' });
});
