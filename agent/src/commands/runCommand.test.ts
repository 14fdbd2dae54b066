import { createTestHost } from '../testing/createTestHost';
import { stubPrograms } from '../testing/stubPrograms';
import { runCheckedCommand, runCommand } from './runCommand';

const requester = { id: 'phone-1', name: 'Pixel' };

test('gives a command a timeout and the default output cap', async () => {
  const host = createTestHost();

  await runCommand(host, 'readVolume');

  expect(host.runProgram).toHaveBeenCalledWith(
    expect.objectContaining({ timeoutMs: expect.any(Number), maxOutputBytes: 1024 * 1024 }),
  );
});

test('logs a command that is not read-only, with the requesting device', async () => {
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

test.each([
  ['a non-zero exit code', { exitCode: 1, stderr: 'Host is down' }],
  ['a program that does not finish', () => Promise.reject(new Error('Host is down'))],
])('logs the cause of %s at error priority', async (_failure, reply) => {
  const host = createTestHost();
  stubPrograms(host, { wpctl: reply });

  await expect(runCheckedCommand(host, 'readVolume')).rejects.toThrow();

  expect(host.writeLogLine).toHaveBeenCalledWith(expect.stringContaining('Host is down'), 'error');
});

test('logs an immediately repeated failure once', async () => {
  const host = createTestHost();
  stubPrograms(host, { wpctl: { exitCode: 1 } });

  await expect(runCheckedCommand(host, 'readVolume')).rejects.toThrow();
  await expect(runCheckedCommand(host, 'readVolume')).rejects.toThrow();

  expect(host.writeLogLine).toHaveBeenCalledTimes(1);
});
