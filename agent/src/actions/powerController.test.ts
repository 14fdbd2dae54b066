import { createActionBox } from '../testing/createActionBox';
import { listExecutedCommands } from '../testing/stubPrograms';

const LOCKS = [
  ['sleep', 'NetworkManager', 'NetworkManager needs to turn off networks', 'delay', 0, 700],
  [
    'handle-power-key:handle-suspend-key',
    'PowerDevil',
    'KDE handles power events',
    'block',
    0,
    800,
  ],
  ['idle:sleep', 'Backup', 'Copying saves', 'block', 0, 900],
  ['shutdown', 'rpm-ostree', 'Updating', 'block', 0, 901],
];
const LOCKS_REPLY = JSON.stringify({ type: 'a(ssssuu)', data: [LOCKS] });

test.each([
  ['suspend', 'CanSuspend'],
  ['reboot', 'CanReboot'],
  ['power-off', 'CanPowerOff'],
])('responds to %s after querying %s and before running the command', async (id, methodName) => {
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

test('runs the command at once when logind does not respond', async () => {
  const { host, client } = createActionBox({ replies: { busctl: { exitCode: 1 } } });

  const { body } = await client.post('/actions/reboot');

  expect(body).toEqual({ outcome: 'accepted' });
  expect(listExecutedCommands(host).at(-1)).toContain('reboot');
});

test.each([
  ['suspend', { name: 'Backup', reason: 'Copying saves' }],
  ['reboot', { name: 'rpm-ostree', reason: 'Updating' }],
])('reports that an accepted %s failed, with the inhibitor %j', async (actionId, inhibitor) => {
  const { client } = createActionBox({
    replies: { ListInhibitors: LOCKS_REPLY, systemctl: { exitCode: 1 } },
  });
  const response = await client.post(`/actions/${actionId}`);

  await response.finishResponse();
  await new Promise(setImmediate);

  expect((await client.get('/power')).body).toEqual({
    lastRequest: { actionId, hasFailed: true, inhibitors: [inhibitor] },
  });
});

test.each(['challenge', 'inhibited'])(
  'reports an inhibitor as command_failed when CanSuspend is %s',
  async (capability) => {
    const { client } = createActionBox({
      replies: {
        ListInhibitors: LOCKS_REPLY,
        busctl: JSON.stringify({ type: 's', data: [capability] }),
        systemctl: { exitCode: 1, stderr: 'Call to Suspend failed: Access denied' },
      },
    });

    expect((await client.post('/actions/suspend')).body).toEqual({
      errorCode: 'command_failed',
      message: expect.stringContaining('Backup'),
    });
  },
);
