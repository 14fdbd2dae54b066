import { createAgentContext } from '../agentContext';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { launchInDisplaySession } from './launchInDisplaySession';

async function recordLaunchArgv(url: string, secret?: string) {
  const host = createTestHost(
    buildProcessFiles({ processId: 10, name: 'plasmashell', environment: { DISPLAY: ':0' } }),
  );
  await launchInDisplaySession(createAgentContext(host), 'openUrlOnDesktop', {
    values: { url },
    secret,
  });
  return jest.mocked(host.runProgram).mock.lastCall?.[0].argv;
}

test('runs the table entry as a transient unit with the display variables', async () => {
  expect(await recordLaunchArgv('http://127.0.0.1/a b')).toEqual([
    'systemd-run',
    '--user',
    '--collect',
    '--description=armrest-launch',
    '--property=KillMode=process',
    '--setenv=DISPLAY=:0',
    '--',
    'xdg-open',
    'http://127.0.0.1/a b',
  ]);
});

test('escapes dollar signs, which systemd would expand', async () => {
  expect(await recordLaunchArgv('http://127.0.0.1/${HOME}$$')).toContain(
    'http://127.0.0.1/$${HOME}$$$$',
  );
});

test('discards the output of a program that is given a secret', async () => {
  expect(await recordLaunchArgv('http://127.0.0.1/a1b2', '/a1b2')).toContain(
    '--property=StandardOutput=null',
  );
});
