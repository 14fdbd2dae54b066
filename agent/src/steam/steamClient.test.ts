import { createAgentContext } from '../agentContext';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { listLaunchedCommands } from '../testing/steamFixtures';
import { runSteam } from './steamClient';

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

  await runSteam(createAgentContext(host), 'steam://open/games', {});

  expect(listLaunchedCommands(host)[0]?.[0]).toBe(program);
});

test('starts no Steam while Game Mode is starting its own', async () => {
  const host = createTestHost({
    '/usr/bin/steam': '',
    ...buildProcessFiles({ processId: 4, name: 'gamescope-wl' }),
  });

  const result = runSteam(createAgentContext(host), 'steam://open/games', {});

  await expect(result).rejects.toThrow('Game Mode has not started Steam yet');
  expect(host.runProgram).not.toHaveBeenCalled();
});

test.each([
  ['bazzite-steam', 'closed', {}],
  ['steam', 'running', buildProcessFiles({ processId: 5, name: 'steam' })],
])('runs %s on Bazzite when Steam is %s', async (program, _state, processFiles) => {
  const host = createTestHost({
    '/usr/bin/steam': '',
    '/usr/bin/bazzite-steam': '',
    ...processFiles,
  });

  await runSteam(createAgentContext(host), 'steam://open/games', {});

  expect(listLaunchedCommands(host)).toEqual([[program, 'steam://open/games']]);
});
