import { TvConnection } from './tvConnection';
import { TvError } from './tvError';
import type { TvSession, TvSessionListener } from './tvProtocol.types';

const SESSION = {} as TvSession;

function createConnection() {
  const openSession = jest.fn<Promise<TvSession>, [AbortSignal, TvSessionListener]>();
  openSession.mockResolvedValue(SESSION);
  const connection = new TvConnection(openSession);
  const getListener = (attemptIndex = -1) => openSession.mock.calls.at(attemptIndex)?.[1];
  return { connection, openSession, getListener };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('retries after 0.5, 1, 2, 4 and 4 seconds', async () => {
  const { connection, openSession } = createConnection();
  const attemptTimesMs: number[] = [];
  openSession.mockImplementation(async () => {
    attemptTimesMs.push(Date.now());
    throw new Error('Connection refused');
  });

  await connection.connect();
  await jest.advanceTimersByTimeAsync(12_000);

  expect(attemptTimesMs).toEqual([0, 500, 1500, 3500, 7500, 11_500]);
});

test.each([
  ['keeps the backoff after a short session', 100, 2],
  ['resets the backoff after a stable session', 10_000, 3],
])('%s', async (_description, sessionDurationMs, expectedAttemptCount) => {
  const { connection, openSession, getListener } = createConnection();
  openSession.mockRejectedValueOnce(new Error('Connection refused'));
  await connection.connect();
  await jest.advanceTimersByTimeAsync(500 + sessionDurationMs);

  getListener()?.onClose(new Error('Connection reset'));
  await jest.advanceTimersByTimeAsync(500);

  expect(openSession).toHaveBeenCalledTimes(expectedAttemptCount);
});

test.each(['unreachable', 'pairing_required'] as const)(
  'notifies no subscriber while retries keep failing with %s',
  async (errorCode) => {
    const { connection, openSession } = createConnection();
    openSession.mockImplementation(() => Promise.reject(new TvError(errorCode, 'Session failed')));
    await connection.connect();
    const onChange = jest.fn();
    connection.subscribe(onChange);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onChange).not.toHaveBeenCalled();
  },
);

test('opens one session for concurrent calls', async () => {
  const { connection, openSession } = createConnection();

  await Promise.all([connection.connect(), connection.connect()]);

  expect(openSession).toHaveBeenCalledTimes(1);
});

test('aborts an attempt in flight and leaves no timer when closed', async () => {
  const { connection, openSession } = createConnection();
  openSession.mockReturnValue(new Promise(() => undefined));
  const result = connection.connect();

  connection.close();

  await expect(result).resolves.toMatchObject({ connection: 'closed' });
  expect(openSession.mock.lastCall?.[0].aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

test('ignores late events of a replaced session', async () => {
  const { connection, getListener } = createConnection();
  await connection.connect();
  connection.close();
  await connection.connect();

  getListener(0)?.onReadings({ volume: 99 });
  getListener(0)?.onClose(new Error('Connection reset'));

  expect(connection.getState()).toMatchObject({ connection: 'connected', volume: null });
});

test('keeps only the input list when the connection drops', async () => {
  const { connection, getListener } = createConnection();
  const inputs = [{ id: 'HDMI_1', label: 'Steam box' }];
  await connection.connect();
  getListener()?.onReadings({ power: 'on', volume: 18, inputs });

  getListener()?.onClose(new Error('Connection reset'));

  expect(connection.getState()).toMatchObject({ power: 'unknown', volume: null, inputs });
});
