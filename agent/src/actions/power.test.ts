import { createActionBox } from '../testing/createActionBox';
import { listExecutedCommands } from '../testing/stubPrograms';

test.each([
  ['suspend', 'CanSuspend'],
  ['reboot', 'CanReboot'],
  ['power-off', 'CanPowerOff'],
])('answers %s after asking %s and before running the command', async (id, methodName) => {
  const { host, client } = createActionBox();

  const { body } = await client.post(`/actions/${id}`);

  expect(body).toEqual({ outcome: 'accepted' });
  expect(listExecutedCommands(host).at(-1)).toContain(methodName);
});

test.each(['suspend', 'reboot', 'power-off'])('reports that polkit refused %s', async (id) => {
  const { client } = createActionBox({
    replies: {
      busctl: '{"type":"s","data":["challenge"]}',
      systemctl: { exitCode: 1, stderr: 'Interactive authentication required.' },
    },
  });

  const { body } = await client.post(`/actions/${id}`);

  expect(body).toMatchObject({ errorCode: 'permission_denied' });
});

test('runs the command at once when logind does not answer', async () => {
  const { host, client } = createActionBox({ replies: { busctl: { exitCode: 1 } } });

  const { body } = await client.post('/actions/reboot');

  expect(body).toEqual({ outcome: 'completed' });
  expect(listExecutedCommands(host).at(-1)).toContain('reboot');
});

test('logs the failure of a command that it had accepted', async () => {
  const { host, client } = createActionBox({
    replies: { systemctl: { exitCode: 1, stderr: 'Operation in progress' } },
  });
  const response = await client.post('/actions/reboot');

  await response.finishResponse();
  await new Promise(setImmediate);

  expect(host.writeLogLine).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Accepted power command failed: .*Operation in progress/),
  );
});
