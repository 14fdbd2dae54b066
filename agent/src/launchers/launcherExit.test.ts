import { computeLauncherId } from '../steam/launcherId';
import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { runCli } from '../testing/runCli';
import { readLauncherFailure } from './launcherExit';
import { createLaunchersRoutes } from './launchers.routes';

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
