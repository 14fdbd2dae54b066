import { PAD_MODE_FEATURE } from '@armrest/shared';
import { AgentError } from '../agent/agentError';
import { getChannelFault } from './channelStatus';
import { connectTestChannel, createTestChannel } from './testing/createTestChannel';

// Installed for each test, so that `performance.now()`, the source of ping ids, starts at 0.
beforeEach(() => jest.useFakeTimers());

test('is connecting until the agent is ready', async () => {
  const { channel, getStatus } = createTestChannel();

  channel.openChannel();
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus().state).toBe('connecting');
});

test('publishes the player number once connected', async () => {
  const { getStatus } = await connectTestChannel();

  expect(getStatus()).toMatchObject({ state: 'connected', playerNumber: 2, reconnectCount: 0 });
});

test('opens no second socket when it is opened twice', async () => {
  const { channel, sockets } = await connectTestChannel();

  channel.openChannel();

  expect(sockets).toHaveLength(1);
});

test('records the round-trip time of the ping that it sends after 2 s', async () => {
  const { socket, getStatus } = await connectTestChannel();

  jest.advanceTimersByTime(2012);
  socket.receiveEvent({ t: 'pong', id: 2000 });

  expect(socket.messages).toEqual([{ t: 'ping', id: 2000 }]);
  expect(getStatus().latencyHistoryMs).toEqual([12]);
});

test.each([
  ['connected', 3999],
  ['reconnecting', 4000],
])('is %s %d ms after the last pong', async (expectedState, elapsedMs) => {
  const { socket, getStatus } = await connectTestChannel();
  jest.advanceTimersByTime(2000);
  socket.receiveEvent({ t: 'pong', id: 2000 });

  jest.advanceTimersByTime(elapsedMs);

  expect(getStatus().state).toBe(expectedState);
});

test('retries after 0.5, 1 and 2 s, then every 4 s', async () => {
  const { client, socket } = await connectTestChannel();
  const attemptTimesMs: number[] = [];
  client.openWebSocket.mockImplementation(() => {
    attemptTimesMs.push(performance.now());
    return Promise.reject(new AgentError('unreachable', 'Connection refused'));
  });

  socket.listener?.onClose();
  await jest.advanceTimersByTimeAsync(16_000);

  expect(attemptTimesMs).toEqual([500, 1500, 3500, 7500, 11_500, 15_500]);
});

test('reconnects at once, without a fault, when the reconnect delay is skipped', async () => {
  const { channel, socket, sockets, getStatus } = await connectTestChannel();
  socket.listener?.onClose();

  channel.skipReconnectDelay();

  expect(sockets).toHaveLength(2);
  expect(getChannelFault(getStatus())).toBeNull();
});

test('restarts the backoff after a recovery, and counts each reconnect', async () => {
  const { socket, acceptSocket, getStatus } = await connectTestChannel();
  socket.listener?.onClose();
  await jest.advanceTimersByTimeAsync(500);

  (await acceptSocket()).listener?.onClose(new Error('ECONNRESET'));
  await jest.advanceTimersByTimeAsync(500);
  await acceptSocket();

  expect(getStatus()).toMatchObject({ state: 'connected', reconnectCount: 2 });
});

test('reports the cause of a close', async () => {
  const { socket, getStatus } = await connectTestChannel();

  socket.listener?.onClose(new Error('ECONNRESET'));

  expect(getStatus().lastError?.message).toBe('Input channel closed: cause=ECONNRESET');
});

test('reopens without backoff or error on a session message', async () => {
  const { socket, acceptSocket, getStatus } = await connectTestChannel();

  socket.receiveEvent({ t: 'session', session: 'desktop' });
  await acceptSocket();

  expect(socket.close).toHaveBeenCalled();
  expect(getStatus()).toMatchObject({ state: 'connected', reconnectCount: 1, lastError: null });
});

test('stops retrying when the token is revoked', async () => {
  const { client, socket, getStatus } = await connectTestChannel();
  client.openWebSocket.mockRejectedValue(new AgentError('unauthorized', 'Token is revoked'));

  socket.listener?.onClose();
  await jest.advanceTimersByTimeAsync(500);

  expect(getStatus()).toMatchObject({ state: 'closed', lastError: { errorCode: 'unauthorized' } });
  expect(jest.getTimerCount()).toBe(0);
});

test('closes a socket that opens after the channel was closed', async () => {
  const { channel, sockets } = createTestChannel();

  channel.openChannel();
  channel.closeChannel();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0].close).toHaveBeenCalled();
});

test('ignores a late message of a closed socket', async () => {
  const { channel, socket, getStatus } = await connectTestChannel();
  channel.closeChannel();

  socket.receiveEvent({ t: 'ready', playerNumber: 1 });

  expect(getStatus().state).toBe('closed');
});

test.each(['{"t":"led"}', 'not JSON'])('ignores the unknown message %s', async (text) => {
  const { socket, getStatus } = await connectTestChannel();
  const previousStatus = getStatus();

  socket.listener?.onText(text);

  expect(getStatus()).toBe(previousStatus);
});

test('closes every connection on a deep reset', async () => {
  const { channel, client, socket } = await connectTestChannel();

  channel.performDeepReset();

  expect(socket.close).toHaveBeenCalled();
  expect(client.resetConnections).toHaveBeenCalled();
});

test('requests new devices on a deep reset, and is not connected before they are ready', async () => {
  const { channel, acceptSocket, getStatus } = await connectTestChannel();

  channel.performDeepReset();
  const nextSocket = await acceptSocket();

  expect(nextSocket.messages.at(-1)).toEqual({ t: 'recreate_devices' });
  expect(getStatus().state).toBe('reconnecting');
});

test('reports no fault while it reconnects after a session change', async () => {
  const { socket, getStatus } = await connectTestChannel();

  socket.receiveEvent({ t: 'session', session: 'desktop' });

  expect(getChannelFault(getStatus())).toBeNull();
});

test.each([
  { errorCode: 'unreachable', expectedFault: 'noResponse' },
  { errorCode: 'rate_limited', expectedFault: 'playerLimit' },
])('reports $errorCode as the fault $expectedFault', async ({ errorCode, expectedFault }) => {
  const { channel, client, getStatus } = createTestChannel();
  client.openWebSocket.mockRejectedValue(new AgentError(errorCode, 'Upgrade failed'));

  channel.openChannel();
  await jest.advanceTimersByTimeAsync(0);

  expect(getChannelFault(getStatus())).toBe(expectedFault);
});

test.each([
  { features: [PAD_MODE_FEATURE], expected: [{ t: 'pad_mode', mode: 'always' }] },
  { features: undefined, expected: [] },
])(
  'sends $expected to an agent with $features when the pad mode changed while it connected',
  async ({ features, expected }) => {
    const { channel, sockets } = createTestChannel();
    channel.openChannel();
    await jest.advanceTimersByTimeAsync(0);

    channel.setPadMode('always');
    sockets[0].receiveEvent({ t: 'ready', playerNumber: 1, features });

    expect(sockets[0].messages).toEqual([{ t: 'release_inputs' }, ...expected]);
  },
);
