import { playRumble } from './rumblePlayer';
import { connectTestChannel } from './testing/createTestChannel';

async function startRumble() {
  const { channel, socket } = await connectTestChannel();
  const playPulse = jest.fn();
  const stopPlaying = playRumble(channel, playPulse);
  const sendRumble = (strong: number, weak = 0) =>
    socket.receiveEvent({ t: 'rumble', strong, weak });
  sendRumble(1);
  return { channel, socket, playPulse, stopPlaying, sendRumble };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('pulses at once, then every 50 ms at the latest strength', async () => {
  const { playPulse, sendRumble } = await startRumble();

  sendRumble(0.2);
  sendRumble(0, 1);
  jest.advanceTimersByTime(100);

  expect(playPulse.mock.calls.flat()).toEqual([1, 0.6, 0.6]);
});

test.each<[string, (fixture: Awaited<ReturnType<typeof startRumble>>) => void]>([
  ['the game ends the rumble', ({ sendRumble }) => sendRumble(0)],
  ['the socket fails', ({ socket }) => socket.listener?.onClose()],
  ['the channel closes', ({ channel }) => channel.closeChannel()],
  ['no event arrives for 1 s', () => jest.advanceTimersByTime(1000)],
  ['the caller stops it', ({ stopPlaying }) => stopPlaying()],
])('stops when %s', async (_description, endRumble) => {
  const fixture = await startRumble();

  endRumble(fixture);
  fixture.playPulse.mockClear();
  jest.advanceTimersByTime(200);

  expect(fixture.playPulse).not.toHaveBeenCalled();
});
