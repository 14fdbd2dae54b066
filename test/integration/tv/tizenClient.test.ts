import { FakeTizenTv } from '@armrest/dev/fakeTv/fakeTizenTv';
import { waitForDelay } from '@armrest/shared';
import { installVirtualClock } from '../../support/virtualClock';
import { waitUntil } from '../../support/waitUntil';
import { startTvAndPhone, type TvTestPhone } from './tvTestPhone';

let tv: FakeTizenTv;
let phone: TvTestPhone;

beforeEach(async () => {
  ({ tv, phone } = await startTvAndPhone(FakeTizenTv, installVirtualClock));
});

describe('pairing', () => {
  test.each([
    ['current', true],
    ['2016', false],
  ] as const)(
    'needs one prompt on the %s model, with requiresTls=%s',
    async (model, requiresTls) => {
      tv.setModel(model);

      const { client, endpoint } = await phone.pairTv(tv);

      expect(endpoint).toMatchObject({
        deviceId: tv.deviceId,
        macAddresses: tv.macAddresses,
        requiresTls,
      });
      await expect(client.connect()).resolves.toMatchObject({
        connection: 'connected',
        power: 'on',
      });
      expect(tv.prompt.shownCount).toBe(1);
    },
  );

  test.each([
    ['deny', 'denied'],
    ['ignore', 'timed_out'],
  ] as const)('reports the answer %s as %s', async (answer, errorCode) => {
    tv.prompt.automaticAnswer = answer;

    await expect(phone.pairTv(tv)).rejects.toMatchObject({ errorCode });
  });

  test('rejects a model from 2015', async () => {
    tv.setModel('2015');

    await expect(phone.pairTv(tv)).rejects.toMatchObject({ errorCode: 'unsupported_model' });
  });

  test('is required once the TV has forgotten the token, with no further prompt', async () => {
    const { client } = await phone.pairTv(tv);
    tv.clearPairings();
    Object.assign(tv.prompt, { automaticAnswer: 'ignore', shownCount: 0 });

    await client.connect();
    client.close();

    await expect(client.connect()).resolves.toMatchObject({ connection: 'pairing_required' });
    expect(tv.prompt.shownCount).toBe(1);
  });

  test('saves a token that the TV has replaced', async () => {
    const { client, endpoint } = await phone.pairTv(tv);
    tv.clearPairings();

    await client.connect();

    expect(tv.prompt.clientKeys).toContain(
      await phone.platform.keychain.getSecret(endpoint.clientKeyRef),
    );
  });
});

describe('power', () => {
  test.each(['current', 'frame', '2016'] as const)('turns the %s model off', async (model) => {
    tv.setModel(model);
    const client = await phone.connectTv(tv);

    await expect(client.setPower(false)).resolves.toBe('confirmed');
    expect(tv.getState().power).toBe('standby');
  });

  test('does not wake a Frame that has turned off before the release of the power key', async () => {
    tv.setModel('frame');
    tv.wakesOnWebSocket = true;
    const client = await phone.connectTv(tv);
    setTimeout(() => tv.setState({ power: 'off' }), 500);
    setTimeout(() => tv.setState({ power: 'standby' }), 1000);

    await client.setPower(false);

    expect(tv.getState().power).toBe('standby');
  });

  test('sends no key to turn off a TV that entered standby after the last poll', async () => {
    const client = await phone.connectTv(tv);
    tv.setState({ power: 'standby' });

    await expect(client.setPower(false)).resolves.toBe('confirmed');
    expect(tv.recordedKeys).toEqual([]);
  });

  test('does not wake a TV by connecting to it', async () => {
    const { client } = await phone.pairTv(tv);
    tv.wakesOnWebSocket = true;
    tv.setState({ power: 'standby' });

    await expect(client.connect()).resolves.toMatchObject({ power: 'off' });
    await waitForDelay(5000);

    expect(tv.getState().power).toBe('standby');
  });

  test.each([
    [false, ['KEY_POWER']],
    [true, []],
  ])('turns on from standby with wakesOnWebSocket=%s', async (wakesOnWebSocket, expectedKeys) => {
    const { client } = await phone.pairTv(tv);
    Object.assign(tv, { wakesOnWebSocket, wakesOnMagicPacket: false });
    tv.setState({ power: 'standby' });

    await expect(client.setPower(true)).resolves.toBe('confirmed');
    expect(tv.recordedKeys).toEqual(expectedKeys);
  });

  test('sends Wake-on-LAN to a TV that ignores the key in standby', async () => {
    const client = await phone.connectTv(tv);
    jest.spyOn(tv, 'handleKey').mockReturnValue();
    tv.setState({ power: 'standby' });
    await waitUntil(() => client.getState().power === 'off');

    await expect(client.setPower(true)).resolves.toBe('confirmed');
    expect(tv.getState().power).toBe('on');
  });

  test('reads a Frame that shows art as off, and leaves art mode to turn it on', async () => {
    tv.setModel('frame');
    tv.setArtMode(true);
    const client = await phone.connectTv(tv);
    expect(client.getState().power).toBe('off');

    await expect(client.setPower(true)).resolves.toBe('confirmed');
    expect(tv.isShowingArt).toBe(false);
  });
});

test('changes volume and mute without claiming a level', async () => {
  const client = await phone.connectTv(tv);

  const results = [await client.stepVolume('up'), await client.setMute(true)];
  await waitUntil(() => tv.getState().isMuted);

  expect(results).toEqual(['sent', 'sent']);
  expect(tv.getState().volume).toBe(19);
  expect(client.getState()).toMatchObject({ volume: null, isMuted: null });
});

test('connects to a TV that never lists its apps', async () => {
  tv.listsApps = false;

  const client = await phone.connectTv(tv);

  expect(client.getState()).toMatchObject({ connection: 'connected', apps: [] });
});

test('reads a TV that hangs as unreachable, and keeps its token', async () => {
  const client = await phone.connectTv(tv);

  tv.isUnresponsive = true;
  await waitUntil(() => client.getState().connection !== 'connected');

  expect(client.getState().connection).toBe('unreachable');
  expect(phone.onEndpointChange).not.toHaveBeenCalled();
});

test('leaves no socket open after close', async () => {
  tv.setModel('frame');
  const client = await phone.connectTv(tv);

  client.close();
  await waitUntil(() => tv.openSocketCount === 0);

  expect(client.getState().connection).toBe('closed');
});
