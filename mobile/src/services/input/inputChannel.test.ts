import type { InputChannel } from './inputChannel';
import { connectTestChannel } from './testing/createTestChannel';

const OPENING_MESSAGES = [{ t: 'release_inputs' }];

function sendEveryInput(channel: InputChannel): void {
  channel.setButton('B', true);
  channel.tapButton('A');
  channel.openQuickAccess();
  channel.clickMouseButton('left');
  channel.setMouseButton('right', true);
  void channel.typeText({ id: 'first', text: 'a' });
  channel.pressKey('Enter');
  channel.setAxes({ LX: 1 });
  channel.movePointer(1, 1);
  channel.scrollWheel(1);
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('sends both axes of the first stick movement at once', async () => {
  const { channel, socket } = await connectTestChannel();

  channel.setAxes({ LX: -0.42, LY: 1 + Number.EPSILON });

  expect(socket.messages).toEqual([
    { t: 'axis', a: 'LX', v: -0.42 },
    { t: 'axis', a: 'LY', v: 1 },
  ]);
});

test('sends the latest position and the summed motion of a frame', async () => {
  const { channel, socket } = await connectTestChannel();
  channel.setAxes({ LX: 0.1 });

  channel.setAxes({ LX: 0.5 });
  channel.setAxes({ LX: 0 });
  channel.movePointer(1, 2);
  channel.movePointer(3, -0.5);
  channel.scrollWheel(0.25);
  channel.scrollWheel(0.25);
  jest.advanceTimersByTime(17);

  expect(socket.messages.slice(1)).toEqual([
    { t: 'axis', a: 'LX', v: 0 },
    { t: 'rel', dx: 4, dy: 1.5 },
    { t: 'scroll', dy: 0.5 },
  ]);
});

test('sends just under 60 frames a second while a stick moves at 250 Hz', async () => {
  const { channel, socket } = await connectTestChannel();
  setInterval(() => channel.setAxes({ LX: 0.5 }), 4);

  jest.advanceTimersByTime(1000);

  expect(socket.messages).toHaveLength(59);
});

test('keeps motion and button edges in order within a frame', async () => {
  const { channel, socket } = await connectTestChannel();

  channel.movePointer(1, 0);
  channel.setMouseButton('left', true);
  channel.movePointer(2, 0);
  channel.setMouseButton('left', false);

  expect(socket.messages).toEqual([
    { t: 'rel', dx: 1, dy: 0 },
    { t: 'mouse_button', b: 'left', d: 1 },
    { t: 'rel', dx: 2, dy: 0 },
    { t: 'mouse_button', b: 'left', d: 0 },
  ]);
});

test.each([
  [59, [1]],
  [60, [1, 0]],
  [100, [1, 0, 1]],
  [160, [1, 0, 1, 0]],
])('%d ms after two quick taps, has sent the edges %j', async (elapsedMs, expectedEdges) => {
  const { channel, socket } = await connectTestChannel();

  channel.tapButton('DOWN');
  channel.tapButton('DOWN');
  jest.advanceTimersByTime(elapsedMs);

  expect(socket.messages).toEqual(expectedEdges.map((d) => ({ t: 'btn', b: 'DOWN', d })));
});

test('opens Quick Access by pressing A while Guide is held', async () => {
  const { channel, socket } = await connectTestChannel();

  channel.openQuickAccess();
  jest.advanceTimersByTime(200);

  expect(socket.messages).toEqual([
    { t: 'btn', b: 'GUIDE', d: 1 },
    { t: 'btn', b: 'A', d: 1 },
    { t: 'btn', b: 'A', d: 0 },
    { t: 'btn', b: 'GUIDE', d: 0 },
  ]);
});

test('sends no pending frame or tap after releaseInputs', async () => {
  const { channel, socket } = await connectTestChannel();
  sendEveryInput(channel);

  channel.releaseInputs();
  jest.advanceTimersByTime(1000);

  expect(socket.messages.at(-1)).toEqual({ t: 'release_inputs' });
});

test('does not replay input that was pending when the socket closed', async () => {
  const { channel, socket, acceptSocket } = await connectTestChannel();
  sendEveryInput(channel);

  socket.receiveEvent({ t: 'session', session: 'desktop' });
  const nextSocket = await acceptSocket();
  jest.advanceTimersByTime(1000);

  expect(nextSocket.messages).toEqual(OPENING_MESSAGES);
});

test('drops input that is made while disconnected', async () => {
  const { channel, socket, acceptSocket } = await connectTestChannel();
  socket.receiveEvent({ t: 'session', session: 'desktop' });

  sendEveryInput(channel);
  const nextSocket = await acceptSocket();
  jest.advanceTimersByTime(1000);

  expect(nextSocket.messages).toEqual(OPENING_MESSAGES);
});

test('notifies no status listener when input is sent', async () => {
  const { channel } = await connectTestChannel();
  const listener = jest.fn();
  channel.statusStore.subscribe(listener);

  sendEveryInput(channel);
  jest.advanceTimersByTime(1000);

  expect(listener).not.toHaveBeenCalled();
});

test('leaves no timer when it closes with pending input', async () => {
  const { channel } = await connectTestChannel();
  sendEveryInput(channel);

  channel.closeChannel();

  expect(jest.getTimerCount()).toBe(0);
});
