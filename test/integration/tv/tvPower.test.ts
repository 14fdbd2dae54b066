import { FakeGoogleTv } from '@armrest/dev/fakeTv/fakeGoogleTv';
import { FakeTizenTv } from '@armrest/dev/fakeTv/fakeTizenTv';
import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { createPhoneConditions } from '@armrest/dev/phone/phoneConditions';
import { restrictNetworkServices } from '@armrest/dev/phone/restrictNetworkServices';
import { POWER_ON_TIMEOUT_MS } from '@armrest/mobile/src/services/tv/tvTimeouts';
import type { FakeNetworkTv } from '../../support/phone/seedTv';
import { installVirtualClock } from '../../support/virtualClock';
import { waitUntil } from '../../support/waitUntil';
import { startTvAndPhone, type TvTestPhone } from './tvTestPhone';

describe.each([
  ['webos', FakeWebOsTv],
  ['googletv', FakeGoogleTv],
])('%s', (_kind, FakeTv) => {
  let tv: FakeWebOsTv | FakeGoogleTv;
  let phone: TvTestPhone;

  beforeEach(async () => {
    ({ tv, phone } = await startTvAndPhone<typeof tv>(FakeTv));
  });

  test('turns the TV off', async () => {
    tv.hasNetworkStandby = true;
    const client = await phone.connectTv(tv);

    await expect(client.setPower(false)).resolves.toBe('confirmed');
    expect(tv.getState().power).toBe('standby');
  });

  test.each([
    ['standby', false],
    ['on', true],
  ] as const)('leaves a TV that is %s as it is for setPower(%s)', async (power, isOn) => {
    tv.setState({ power });
    const client = await phone.connectTv(tv);

    await expect(client.setPower(isOn)).resolves.toBe('confirmed');
    await client.pressKey('ok');
    await waitUntil(() => tv.recordedKeys.length > 0);

    expect(tv.getState().power).toBe(power);
    expect(tv.magicPacketCount).toBe(0);
  });

  test('turns on from standby once for a double tap, without Wake-on-LAN', async () => {
    tv.setState({ power: 'standby' });
    const client = await phone.connectTv(tv);

    await Promise.all([client.setPower(true), client.setPower(true)]);
    await client.stepVolume('up');

    expect(tv.getState().power).toBe('on');
    expect(tv.magicPacketCount).toBe(0);
  });

  test('connects and turns on a TV in standby that ignores Wake-on-LAN', async () => {
    const { client } = await phone.pairTv(tv);
    tv.wakesOnMagicPacket = false;
    tv.setState({ power: 'standby' });

    await expect(client.setPower(true)).resolves.toBe('confirmed');
    expect(tv.getState().power).toBe('on');
  });

  test('wakes a TV that is fully off, and is then ready for commands', async () => {
    const client = await phone.connectTv(tv);
    tv.setState({ power: 'off' });
    await waitUntil(() => client.getState().connection === 'unreachable');

    await expect(client.setPower(true)).resolves.toBe('confirmed');
    expect(client.getState()).toMatchObject({ connection: 'connected', power: 'on' });
  });

  describe('turning on a TV that does not wake', () => {
    async function pairAndPowerOff() {
      const pairing = await phone.pairTv(tv);
      tv.wakesOnMagicPacket = false;
      tv.setState({ power: 'off' });
      return pairing;
    }

    test('fails after the timeout', async () => {
      const { client } = await pairAndPowerOff();

      const result = client.setPower(true).catch((error: unknown) => error);
      await jest.advanceTimersByTimeAsync(POWER_ON_TIMEOUT_MS);

      await expect(result).resolves.toMatchObject({ errorCode: 'power_on_failed' });
    });

    test('names the cause when the phone cannot broadcast', async () => {
      const { client } = await pairAndPowerOff();
      const conditions = createPhoneConditions();
      conditions.setState({ isBroadcastRefused: true });
      Object.assign(phone.platform, restrictNetworkServices(phone.platform, conditions));

      const result = client.setPower(true).catch((error: unknown) => error);
      await jest.advanceTimersByTimeAsync(POWER_ON_TIMEOUT_MS);

      await expect(result).resolves.toMatchObject({ errorCode: 'broadcast_refused' });
    });

    test('fails early without a MAC address', async () => {
      const { endpoint } = await pairAndPowerOff();
      const client = phone.createClient({ ...endpoint, macAddresses: [] });

      const result = client.setPower(true).catch((error: unknown) => error);
      await jest.advanceTimersByTimeAsync(6000);

      await expect(result).resolves.toMatchObject({ errorCode: 'wake_unavailable' });
    });

    test('is cancelled by its signal', async () => {
      const { client } = await pairAndPowerOff();
      const abortController = new AbortController();

      const result = client.setPower(true, abortController.signal);
      abortController.abort();

      await expect(result).rejects.toMatchObject({ errorCode: 'cancelled' });
    });

    test('is cancelled when the client closes', async () => {
      const { client } = await pairAndPowerOff();

      const result = client.setPower(true);
      client.close();

      await expect(result).rejects.toMatchObject({ errorCode: 'cancelled' });
    });
  });
});

describe.each([
  ['webos', FakeWebOsTv],
  ['googletv', FakeGoogleTv],
  ['tizen', FakeTizenTv],
])('turning off a %s TV', (_kind, FakeTv) => {
  async function connectTvThatStaysOn() {
    const { tv, phone } = await startTvAndPhone<FakeNetworkTv>(FakeTv, installVirtualClock);
    tv.ignoresPowerOff = true;
    return { tv, client: await phone.connectTv(tv) };
  }

  test('fails when the TV accepts the command and stays on', async () => {
    const { client } = await connectTvThatStaysOn();

    await expect(client.setPower(false)).rejects.toMatchObject({ errorCode: 'power_off_failed' });
  });

  test.each([
    ['standby', 'confirmed'],
    ['off', 'sent'],
  ] as const)('waits for a TV that is %s only after 5 s', async (power, expectedResult) => {
    const { tv, client } = await connectTvThatStaysOn();
    setTimeout(() => tv.setState({ power }), 5000);

    await expect(client.setPower(false)).resolves.toBe(expectedResult);
  });

  test('names the operation when its signal cancels it', async () => {
    const { client } = await connectTvThatStaysOn();

    await expect(client.setPower(false, AbortSignal.abort())).rejects.toMatchObject({
      errorCode: 'cancelled',
      message: 'TV operation was cancelled: operationName=turnOffTv',
    });
  });
});
