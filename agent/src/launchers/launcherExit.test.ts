import { createAgentContext } from '../agentContext';
import { computeLauncherId } from '../steam/launcherId';
import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { runCli } from '../testing/runCli';
import { readLauncherFailure } from './launcherExit';
import { createLaunchersRoutes } from './launchers.routes';
import { waitForStartup } from './launcherStartup';

afterEach(() => {
  process.exitCode = undefined;
});

async function runKodi(host, runProgram) {
  host.runForegroundProgram.mockImplementation(runProgram);
  await runCli(host, 'run-launcher', computeLauncherId(['kodi']));
}

test.each([1, 139])('exit code %i is a failure', async (exitCode) => {
  const host = createTestHost();

  await runKodi(host, async () => exitCode);

  expect(readLauncherFailure(host)).toMatchObject({ title: 'Kodi', exitCode });
});

test.each([0, 137, 143])('exit code %i is not a failure', async (exitCode) => {
  const host = createTestHost();

  await runKodi(host, async () => exitCode);

  expect(readLauncherFailure(host)).toBeNull();
});

test('exit code 1 after a quit request is not a failure', async () => {
  const host = createTestHost();
  const { post } = createRouteClient(createLaunchersRoutes, host);

  await runKodi(host, () => post('/launchers/quit', { command: 'kodi' }).then(() => 1));

  expect(readLauncherFailure(host)).toBeNull();
});

test('exit code 1 after a quit of two launchers is not a failure', async () => {
  const host = createTestHost();
  const { post } = createRouteClient(createLaunchersRoutes, host);

  await runKodi(host, async () => {
    await post('/launchers/quit', { command: 'kodi' });
    await post('/launchers/quit', { command: 'retroarch' });
    return 1;
  });

  expect(readLauncherFailure(host)).toBeNull();
});

test('SIGKILL during the startup fails the launch', async () => {
  const host = createTestHost();
  await runKodi(host, async () => 137);

  const startup = waitForStartup(createAgentContext(host), computeLauncherId(['kodi']));

  await expect(startup).rejects.toThrow('exitCode=137');
});

test('a failure replaces the normal exit of an earlier run', async () => {
  const host = createTestHost();
  await runKodi(host, async () => 0);

  await runKodi(host, async () => 1);

  expect(readLauncherFailure(host)).toMatchObject({ exitCode: 1 });
});

test('a failure is no longer reported after 2 minutes', async () => {
  const host = createTestHost();
  await runKodi(host, async () => 1);

  const laterHost = { ...host, getTimeMs: () => Date.now() + 121_000 };

  expect(readLauncherFailure(laterHost)).toBeNull();
});
