import { createTestHost } from '../testing/createTestHost';
import { runCommand } from './runCommand';

const requester = { id: 'phone-1', name: 'Pixel' };

test('gives a command a timeout and the default output cap', async () => {
  const host = createTestHost();

  await runCommand(host, 'readVolume');

  expect(host.runProgram).toHaveBeenCalledWith(
    expect.objectContaining({ timeoutMs: expect.any(Number), maxOutputBytes: 1024 * 1024 }),
  );
});

test('logs a command that changes something with the device that asked', async () => {
  const host = createTestHost();

  await runCommand(host, 'setMute', { values: { isMuted: '1' }, requester });

  expect(host.writeLogLine).toHaveBeenCalledWith(
    expect.stringMatching(/set-mute.* deviceId="phone-1" deviceName="Pixel"$/),
  );
});

test('does not log a read-only command', async () => {
  const host = createTestHost();

  await runCommand(host, 'readVolume', { requester });

  expect(host.writeLogLine).not.toHaveBeenCalled();
});
