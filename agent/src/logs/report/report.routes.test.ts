import { createRouteClient } from '../../testing/createRouteClient';
import { createTestHost } from '../../testing/createTestHost';
import { stubPrograms } from '../../testing/stubPrograms';
import { createReportRoutes } from './report.routes';

const STEAM_DIRECTORY = '/home/deck/.local/share/Steam';
const FILES = {
  '/etc/os-release': 'NAME="SteamOS"\nVERSION_ID=3.8.4\nBUILD_ID=20261228.1\n',
  '/etc/passwd': 'root:x:0:0::/root:/bin/sh\nkim:x:1001:1001:Kim Berg,,,:/home/kim:/bin/sh\n',
  '/proc/sys/kernel/osrelease': '6.16.12\n',
  '/sys/class/drm/card1/device/uevent': 'DRIVER=amdgpu\nPCI_ID=1002:747E\n',
  '/sys/class/drm/card2/device/uevent': 'DRIVER=xe\nPCI_ID=8086:E20B\n',
  '/usr/share/hwdata/pci.ids': '1000  Other\n\t747e  Controller\n1002  AMD\n\t747e  Navi 32\n',
  [`${STEAM_DIRECTORY}/steamapps/libraryfolders.vdf`]: '',
  [`${STEAM_DIRECTORY}/userdata/39734273/config/localconfig.vdf`]: '',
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

test('lists the first line of each distinct message, oldest first', async () => {
  expect(await readMessages(['second\n#0 frame', 'second', 'first'])).toEqual(['first', 'second']);
});

test('leaves no part of an address at the end of a truncated line', async () => {
  const [message] = await readMessages([`${'x'.repeat(290)} 192.168.178.20 ${'y'.repeat(50)}`]);

  expect(message).toMatch(/x \[address\]…$/);
});

test('does not report an unreadable journal as free of errors', async () => {
  expect((await readReport([], 1)).errorLines).toBeNull();
});
