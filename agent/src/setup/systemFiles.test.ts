import { runInNewContext } from 'node:vm';
import type { LinuxHost } from '../host/linuxHost.types';
import { createSetupHost } from '../testing/createSetupHost';
import { buildSystemFiles } from './systemFiles';

const MANAGE_UNITS = 'org.freedesktop.systemd1.manage-units';

async function readContent(host: LinuxHost, directory: string): Promise<string | undefined> {
  const files = await buildSystemFiles(host, { enablesWakeOnLan: false });
  return files.find(({ path }) => path.startsWith(directory))?.content;
}

test.each([
  ['deck', 'org.freedesktop.login1.suspend', {}, 'yes'],
  ['deck', 'org.freedesktop.login1.power-off-multiple-sessions', {}, 'yes'],
  ['deck', MANAGE_UNITS, { unit: 'sddm.service', verb: 'restart' }, 'yes'],
  ['deck', MANAGE_UNITS, { unit: 'sddm.service', verb: 'stop' }, undefined],
  ['deck', MANAGE_UNITS, { unit: 'sshd.service', verb: 'restart' }, undefined],
  ['deck', MANAGE_UNITS, { unit: 'bluetooth.service', verb: 'restart' }, 'yes'],
  ['deck', MANAGE_UNITS, { unit: 'bluetooth.service', verb: 'stop' }, undefined],
  ['deck', MANAGE_UNITS, {}, undefined],
  ['deck', 'org.projectatomic.rpmostree1.rollback', {}, 'yes'],
  ['deck', 'org.projectatomic.rpmostree1.rebase', {}, undefined],
  ['deck', 'org.freedesktop.login1.reboot-ignore-inhibit', {}, undefined],
  ['guest', 'org.freedesktop.login1.reboot', {}, undefined],
])('the polkit rule maps %s, %s, %j to %s', async (user, id, details, expectedResult) => {
  const polkit = { addRule: jest.fn(), Result: { YES: 'yes' } };
  runInNewContext(await readContent(createSetupHost(), '/etc/polkit-1'), { polkit });
  const [evaluateRule] = polkit.addRule.mock.lastCall;

  expect(evaluateRule({ id, lookup: (key: string) => details[key] }, { user })).toBe(
    expectedResult,
  );
});

test.each([
  ['gid=1001(deck)', 'group:1001'],
  ['gid=100(users)', 'user:1000'],
  ['gid=513(domain users)', 'user:1000'],
  ['gid=4000', 'user:1000'],
])('with the primary group %s, uinput is granted to %s', async (group, expectedSubject) => {
  const host = createSetupHost({}, { 'id -- deck': `uid=1000(deck) ${group} groups=998(wheel)\n` });

  expect(await readContent(host, '/etc/tmpfiles.d')).toContain(
    `uinput - - - - ${expectedSubject}:rw-`,
  );
});

test("SteamOS's keep-list names every other file, also an earlier run's Wake-on-LAN", async () => {
  const host = createSetupHost({ '/etc/os-release': 'NAME="SteamOS"\nID=steamos\n' });

  expect((await readContent(host, '/etc/atomic-update.conf.d')).match(/^\/.*/gm)).toEqual([
    '/etc/tmpfiles.d/armrest-agent-deck.conf',
    '/etc/polkit-1/rules.d/40-armrest-agent-deck.rules',
    '/etc/udev/rules.d/99-armrest-agent-deck.rules',
    '/etc/systemd/network/99-default.link.d/armrest-agent-deck.conf',
  ]);
});

test('another system gets no keep-list', async () => {
  const host = createSetupHost({ '/etc/os-release': 'ID=bazzite\n' });

  expect(await readContent(host, '/etc/atomic-update.conf.d')).toBeUndefined();
});
