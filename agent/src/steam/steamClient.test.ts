import { createAgentContext } from '../agentContext';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { listLaunchedCommands } from '../testing/steamFixtures';
import { openSteamUrl } from './steamClient';

test.each([
  ['steam', {}],
  ['flatpak', { FLATPAK_ID: 'com.valvesoftware.Steam' }],
  ['snap', { SNAP_NAME: 'steam' }],
])('opens a URL through %s when that Steam is the running one', async (program, environment) => {
  const host = createTestHost({
    '/usr/bin/steam': '',
    '/home/deck/.local/share/flatpak/app/com.valvesoftware.Steam/current': '',
    '/snap/bin/steam': '',
    ...buildProcessFiles({ processId: 5, name: 'steam', environment }),
  });

  await openSteamUrl(createAgentContext(host), 'steam://open/games');

  expect(listLaunchedCommands(host)[0]?.[0]).toBe(program);
});
