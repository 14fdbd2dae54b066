import { createRouteClient } from '../../testing/createRouteClient';
import { createTestHost } from '../../testing/createTestHost';
import { stubPrograms } from '../../testing/stubPrograms';
import { createReportRoutes } from './report.routes';

const STEAM_DIRECTORY = '/home/deck/.local/share/Steam';
const FILES = {
  '/etc/os-release': 'NAME="SteamOS"\nVERSION_ID=3.8.4\nBUILD_ID=20261228.1\n',
  '/etc/passwd': 'root:x:0:0::/root:/bin/sh\nkim:x:1001:1001:Kim Berg,,,:/home/kim:/bin/sh\n',
  '/etc/fstab': '//cellar/roms /mnt/roms cifs noauto 0 0\n10.0.0.2:/films /mnt/films nfs ro 0 0\n',
  '/etc/hosts': '127.0.0.1 localhost\n0.0.0.0 tracker\n10.0.0.3 printer.berg.example # upstairs\n',
  '/etc/resolv.conf': 'nameserver 127.0.0.53\nsearch bergs.example\n',
  '/proc/self/mounts': 'kim@garage:saves /mnt/saves fuse.sshfs rw 0 0\n',
  '/proc/sys/kernel/osrelease': '6.16.12\n',
  '/sys/class/drm/card1/device/uevent': 'DRIVER=amdgpu\nPCI_ID=1002:747E\n',
  '/sys/class/drm/card2/device/uevent': 'DRIVER=xe\nPCI_ID=8086:E20B\n',
  '/usr/share/hwdata/pci.ids': '1000  Other\n\t747e  Controller\n1002  AMD\n\t747e  Navi 32\n',
  [`${STEAM_DIRECTORY}/steamapps/libraryfolders.vdf`]: '',
  [`${STEAM_DIRECTORY}/userdata/39734273/config/localconfig.vdf`]: '',
  [`${STEAM_DIRECTORY}/config/remoteclients.vdf`]: '"hostname"\t"KIMS-TOWER"',
  [`${STEAM_DIRECTORY}/config/loginusers.vdf`]:
    '"AccountName"\t"kberg"\n"PersonaName"\t"Night Owl"',
};

async function readReport(newestFirstMessages: string[], accessExitCode = 0) {
  const host = createTestHost(FILES, { hostname: 'testbox.example.org' });
  const entries = newestFirstMessages.map((MESSAGE) =>
    JSON.stringify({ __CURSOR: 's=0', __REALTIME_TIMESTAMP: '1', MESSAGE }),
  );
  stubPrograms(host, { '--boot=0': entries.join('\n'), '--system': { exitCode: accessExitCode } });
  return (await createRouteClient(createReportRoutes, host).get('/report')).body;
}

async function readMessages(newestFirstMessages: string[]) {
  return (await readReport(newestFirstMessages)).errorLines.map(({ message }) => message);
}

test('names the OS, the kernel and each GPU', async () => {
  expect(await readReport([])).toEqual({
    os: 'SteamOS 3.8.4 (20261228.1)',
    kernel: '6.16.12',
    gpus: ['Navi 32 (1002:747e, amdgpu)', '8086:e20b, xe'],
    errorLines: [],
  });
});

test('removes the names of the host and of its Linux and Steam accounts', async () => {
  expect(await readMessages(['testbox deck kim Kim Berg kberg Night Owl 39734273'])).toEqual([
    '[host] [user] [user] [user] [user] [user] [steam-id]',
  ]);
});

test('removes the domain of a fully qualified host name', async () => {
  expect(await readMessages(['no route to testbox.example.org'])).toEqual(['no route to [host]']);
});

test.each([
  ['a Remote Play host', 'kims-tower'],
  ['a share in fstab', 'cellar'],
  ['a mounted share', 'garage'],
  ['an entry of the hosts file', 'printer'],
  ['a host in the search domain', 'camera.bergs.example'],
  ['the search domain', 'bergs.example'],
])('removes the name of %s', async (_, hostName) => {
  expect(await readMessages([`${hostName} timed out`])).toEqual(['[host] timed out']);
});

test.each([
  'GET http://attic:8096/items failed',
  'CIFS: VFS: \\\\attic has not responded',
  'CIFS: Attempting to mount //attic/games',
  'mount.nfs: access denied by server while mounting attic:/games',
  'nfs: server attic not responding, timed out',
  'root@attic: Permission denied (publickey).',
  'authentication failure; rhost=attic',
  'curl: (6) Could not resolve host: attic',
  'mount error: could not resolve address for attic: Unknown error',
  'Error resolving “attic”: Name or service not known',
  'dial tcp: lookup attic: no such host',
  'getaddrinfo ENOTFOUND attic',
  'ssh: connect to host attic port 22: No route to host',
  'lost the connection to attic:1883',
])('removes an unknown host name from: %s', async (message) => {
  expect(await readMessages([message])).toEqual([message.replace('attic', '[host]')]);
});

test('removes a host name that only another line identifies', async () => {
  const [message] = await readMessages(['nfs: server attic OK', 'backup of attic failed']);

  expect(message).toBe('backup of [host] failed');
});

test.each([
  'tracker failed 10 times on http://localhost:47990',
  'cannot open steam://open/bigpicture in qrc:/Main.qml',
  'page fault (src_id:0 ring:24 vmid:5) from pid 812',
  'pcieport 0000:00:01.1: AER: Corrected error received from 0000:03:00.0',
  'systemd-backlight@backlight:amdgpu_bl0.service: Failed',
  'Failed to restart gamescope-session-plus@steam',
  "Couldn't resolve host name",
  'Failed to resolve hostname: Temporary failure in name resolution',
])('keeps %s', async (message) => {
  expect(await readMessages([message])).toEqual([message]);
});

test('does not treat the first byte of a MAC address as a host name', async () => {
  const [message] = await readMessages(['connect to DC:17:D8:3A:11:0B failed', 'DC link is down']);

  expect(message).toBe('DC link is down');
});

test('lists the first line of each distinct message, oldest first', async () => {
  expect(await readMessages(['second\n#0 frame', 'second', 'first'])).toEqual(['first', 'second']);
});

test('lists only the newest of the messages that differ in a number', async () => {
  expect(await readMessages(['flip error at 20', 'flip error at 9'])).toEqual(['flip error at 20']);
});

test('leaves no part of an address at the end of a truncated line', async () => {
  const [message] = await readMessages([`${'x'.repeat(290)} 192.168.178.20 ${'y'.repeat(50)}`]);

  expect(message).toMatch(/x \[address\]…$/);
});

test('does not report an unreadable journal as free of errors', async () => {
  expect((await readReport([], 1)).errorLines).toBeNull();
});
