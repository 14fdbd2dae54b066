import { FakeGoogleTv } from '@armrest/dev/fakeTv/fakeGoogleTv';
import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { waitUntil } from '../../support/waitUntil';
import { startTvAndPhone, type TvTestPhone } from './tvTestPhone';

describe.each([
  { kind: 'webos', otherKind: 'googletv', FakeTv: FakeWebOsTv },
  { kind: 'googletv', otherKind: 'tizen', FakeTv: FakeGoogleTv },
] as const)('$kind', ({ kind, otherKind, FakeTv }) => {
  let tv: FakeWebOsTv | FakeGoogleTv;
  let phone: TvTestPhone;

  beforeEach(async () => {
    ({ tv, phone } = await startTvAndPhone<typeof tv>(FakeTv));
  });

  describe('pairing', () => {
    test('reports the wrong kind', async () => {
      const pairing = phone
        .createClient({ kind: otherKind, ip: tv.ip })
        .pairTv({ onStep: jest.fn() });

      await expect(pairing).rejects.toMatchObject({ errorCode: 'wrong_kind', actualKind: kind });
    });

    test('reports an address without a TV before any other step', async () => {
      const onStep = jest.fn();

      const pairing = phone.createClient({ kind, ip: '127.0.1.99' }).pairTv({ onStep });

      await expect(pairing).rejects.toMatchObject({ errorCode: 'unreachable' });
      expect(onStep.mock.calls).toEqual([[{ name: 'connecting' }]]);
    });

    test('is required again when the TV deletes the pairing', async () => {
      const { client } = await phone.pairTv(tv);
      tv.clearPairings();

      await expect(client.connect()).resolves.toMatchObject({ connection: 'pairing_required' });
      await expect(client.pressKey('ok')).rejects.toMatchObject({ errorCode: 'pairing_required' });
    });

    test('is required when the keychain is empty', async () => {
      const client = phone.createClient({ kind, ip: tv.ip });

      await expect(client.connect()).resolves.toMatchObject({ connection: 'pairing_required' });
    });

    test('gives an endpoint with which a new client connects', async () => {
      const { endpoint } = await phone.pairTv(tv);

      const state = await phone.createClient(endpoint).connect();

      expect(state).toMatchObject({ connection: 'connected', power: 'on' });
      expect(phone.onEndpointChange).not.toHaveBeenCalled();
    });
  });

  describe('controls', () => {
    test.each([
      ['up', 19],
      ['down', 17],
    ] as const)('confirms a volume step %s', async (direction, expectedVolume) => {
      const client = await phone.connectTv(tv);

      await expect(client.stepVolume(direction)).resolves.toBe('confirmed');
      expect(tv.getState().volume).toBe(expectedVolume);
    });

    test('does not confirm a volume step that changes nothing', async () => {
      tv.setState({ volume: 0 });
      const client = await phone.connectTv(tv);

      await expect(client.stepVolume('down')).resolves.toBe('sent');
    });

    test.each([
      [false, true],
      [true, false],
      [true, true],
    ])('changes mute from %s to %s on a double tap', async (wasMuted, isMuted) => {
      tv.setState({ isMuted: wasMuted });
      const client = await phone.connectTv(tv);

      const results = await Promise.all([client.setMute(isMuted), client.setMute(isMuted)]);
      // The TV handles commands in order, so this one confirms that no toggle is still in flight.
      await client.stepVolume('up');

      expect(results).toEqual(['confirmed', 'confirmed']);
      expect(tv.getState().isMuted).toBe(isMuted);
    });

    test("follows the TV's own remote", async () => {
      const client = await phone.connectTv(tv);

      tv.setState({ volume: 40, isMuted: true });
      await waitUntil(() => client.getState().volume === 40);

      expect(client.getState().isMuted).toBe(true);
    });
  });

  describe('connection', () => {
    test('refuses a command while the TV is unreachable', async () => {
      const { client } = await phone.pairTv(tv);
      tv.setState({ power: 'off' });
      await client.connect();

      await expect(client.stepVolume('up')).rejects.toMatchObject({ errorCode: 'unreachable' });
    });

    test('reconnects when the TV returns', async () => {
      const client = await phone.connectTv(tv);
      tv.setState({ power: 'off' });
      await waitUntil(() => client.getState().connection === 'unreachable');

      tv.setState({ power: 'on' });
      await waitUntil(() => client.getState().connection === 'connected');

      expect(client.getState().power).toBe('on');
    });

    test('detects a half-open connection', async () => {
      const client = await phone.connectTv(tv);
      await client.stepVolume('up');
      tv.isUnresponsive = true;

      await jest.advanceTimersByTimeAsync(16_000);

      expect(client.getState().connection).toBe('unreachable');
    });

    test('leaves no socket open after close', async () => {
      const client = await phone.connectTv(tv);
      await client.pressKey('ok');

      client.close();
      await waitUntil(() => tv.openSocketCount === 0);

      expect(client.getState().connection).toBe('closed');
    });
  });
});
