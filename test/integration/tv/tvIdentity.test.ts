import { FakeGoogleTv } from '@armrest/dev/fakeTv/fakeGoogleTv';
import { FakeTizenTv } from '@armrest/dev/fakeTv/fakeTizenTv';
import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { startOtherTv } from '../../support/startOtherTv';
import { installVirtualClock } from '../../support/virtualClock';
import { waitUntil } from '../../support/waitUntil';
import { startTvAndPhone } from './tvTestPhone';

const NEW_IP = '127.0.1.77';
/** What release 1.1.0 stored of a TV's identity. */
const NO_IDENTITY = { deviceId: null, certFingerprint: null };

async function startPairedTv(FakeTv) {
  const { tv, phone } = await startTvAndPhone(FakeTv, installVirtualClock);
  return { tv, phone, ...(await phone.pairTv(tv)) };
}

/** The paired TV is off and will return at `NEW_IP`. Another TV has its saved address. */
async function startWithReassignedAddress(FakeTv) {
  const pairing = await startPairedTv(FakeTv);
  pairing.tv.setState({ power: 'off' });
  pairing.tv.setIp(NEW_IP);
  return {
    ...pairing,
    otherTv: await startOtherTv(FakeTv, pairing.phone.network, pairing.endpoint.ip),
  };
}

describe.each([
  ['webos', FakeWebOsTv],
  ['googletv', FakeGoogleTv],
  ['tizen', FakeTizenTv],
])('%s', (_kind, FakeTv) => {
  test('is found at a new address among other TVs', async () => {
    const { tv, phone, client } = await startPairedTv(FakeTv);
    await startOtherTv(FakeTv, phone.network, '127.0.1.30');
    tv.setIp(NEW_IP);

    await client.connect();
    await waitUntil(() => client.getState().connection === 'connected');

    expect(phone.onEndpointChange.mock.calls).toEqual([[{ ip: NEW_IP }]]);
  });

  test('saves nothing from another TV at its address', async () => {
    const { phone, client } = await startWithReassignedAddress(FakeTv);

    await expect(client.connect()).resolves.toMatchObject({ connection: 'other_device' });
    expect(phone.onEndpointChange).not.toHaveBeenCalled();
  });

  test('is woken and found while another TV has its address', async () => {
    const { tv, client } = await startWithReassignedAddress(FakeTv);

    await expect(client.setPower(true)).resolves.toBe('confirmed');
    expect(tv.getState().power).toBe('on');
  });
});

describe.each([
  ['webos', FakeWebOsTv],
  ['tizen', FakeTizenTv],
])('the client key of %s', (_kind, FakeTv) => {
  test('is not sent to another TV with the same certificate', async () => {
    const { otherTv, client } = await startWithReassignedAddress(FakeTv);

    await client.connect();

    expect(otherTv.prompt).toMatchObject({ presentedKeys: [], shownCount: 0 });
  });

  test('is not sent under another certificate', async () => {
    const { tv, client } = await startPairedTv(FakeTv);
    tv.replaceCertificate();

    await expect(client.connect()).resolves.toMatchObject({ connection: 'certificate_changed' });
    expect(tv.prompt.presentedKeys).toEqual([]);
  });
});

test('does not control another Google TV that is also paired with the phone', async () => {
  const { otherTv, phone, client } = await startWithReassignedAddress(FakeGoogleTv);
  await phone.pairTv(otherTv);

  await expect(client.connect()).resolves.toMatchObject({ connection: 'other_device' });
});

test('stops the search when the client closes', async () => {
  const { tv, phone, client } = await startPairedTv(FakeWebOsTv);
  tv.setState({ power: 'off' });
  await client.connect();
  expect(phone.network.listenerCount('servicesChanged')).toBeGreaterThan(0);

  client.close();
  jest.advanceTimersByTime(10_000);

  expect(phone.network.listenerCount('servicesChanged')).toBe(0);
});

describe('a TV that was saved without an identity', () => {
  test.each([
    ['webos', FakeWebOsTv],
    ['googletv', FakeGoogleTv],
  ])('connects and saves its certificate on %s', async (_kind, FakeTv) => {
    const { phone, endpoint } = await startPairedTv(FakeTv);

    const state = await phone.createClient({ ...endpoint, ...NO_IDENTITY }).connect();

    expect(state.connection).toBe('connected');
    expect(phone.onEndpointChange).toHaveBeenCalledWith(
      expect.objectContaining({ certFingerprint: endpoint.certFingerprint }),
    );
  });

  test.each([
    { announcesMacAddress: true, expected: 'other_device' },
    { announcesMacAddress: false, expected: 'unverified' },
  ])(
    'sends no key to another LG TV with announcesMacAddress=$announcesMacAddress',
    async ({ announcesMacAddress, expected }) => {
      const { otherTv, phone, endpoint } = await startWithReassignedAddress(FakeWebOsTv);
      otherTv.announcesMacAddress = announcesMacAddress;

      const state = await phone.createClient({ ...endpoint, ...NO_IDENTITY }).connect();

      expect(state.connection).toBe(expected);
      expect(otherTv.prompt.presentedKeys).toEqual([]);
      expect(phone.onEndpointChange).not.toHaveBeenCalled();
    },
  );

  test('finds an LG TV at a new address by its MAC address', async () => {
    const { tv, phone, endpoint } = await startWithReassignedAddress(FakeWebOsTv);

    await phone.createClient({ ...endpoint, ...NO_IDENTITY }).setPower(true);

    expect(tv.getState().power).toBe('on');
    expect(phone.onEndpointChange).toHaveBeenCalledWith({ ip: NEW_IP });
  });

  test('connects to an LG TV that announces no MAC address once its identity is approved', async () => {
    const { tv, phone, endpoint } = await startPairedTv(FakeWebOsTv);
    tv.announcesMacAddress = false;
    const savedEndpoint = { ...endpoint, ...NO_IDENTITY };
    const { accessError } = await phone.createClient(savedEndpoint).connect();

    const state = await phone.createClient({ ...savedEndpoint, ...accessError.identity }).connect();

    expect(state.connection).toBe('connected');
  });
});
