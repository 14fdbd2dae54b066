import { startSleepTimer } from '@armrest/mobile/src/services/agent/api/power.api';
import { ensureSetup, pairPhone, runWithPassword } from './guest/guestAgent';
import { INSTALLED_AGENT, runCheckedInGuest, runInGuest } from './guest/guestShell';
import { loadVividAdapters } from './guest/guestDevices';
import { retryOnTimeout } from './guest/retry';

let result: Awaited<ReturnType<typeof runWithPassword>>;

beforeAll(async () => {
  await ensureSetup();
  await loadVividAdapters();
  // A timer is a file in the runtime directory.
  const client = await pairPhone();
  await retryOnTimeout(() => startSleepTimer(client, { trigger: 'delay', delayS: 3600 }));
  client.closeConnections();
  result = await runWithPassword(`${INSTALLED_AGENT} uninstall --yes`);
});

test('reports success', () => {
  expect(result).toEqual({ exitCode: 0, output: expect.stringMatching(/is uninstalled\.$/) });
});

test.each([
  ['file', "find /etc /home /run /usr/local /var -iname '*armrest*'"],
  ['process', 'pgrep --list-name armrest'],
  ['linger setting', 'ls /var/lib/systemd/linger'],
  ['change to .bashrc', 'diff /etc/skel/.bashrc /home/deck/.bashrc'],
  [
    'ACL entry',
    'getfacl -p /dev/{uinput,cec1} /{var,run}/log/journal /var/log/journal/*{,/system*} | grep deck',
  ],
])('leaves no %s', async (_, listCommand) => {
  expect((await runInGuest('root', listCommand)).output).toBe('');
});

test.each(['display-manager', 'bluetooth'])(
  'polkit refuses to restart %s again',
  async (unitName) => {
    const { output } = await runInGuest('deck', `systemctl --no-ask-password restart ${unitName}`);

    expect(output).toContain('Interactive authentication required');
  },
);

test("keeps the access that journald gave to the user's own log", async () => {
  const output = await runCheckedInGuest('deck', 'journalctl --user --unit=armrest-agent');

  expect(output).toContain('Listening: ');
});
