import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { listExecutedCommands } from '../testing/stubPrograms';
import { createLinksRoutes } from './links.routes';

async function openLink(url: string, compositorName = 'kwin_wayland') {
  const host = createTestHost({
    '/usr/bin/steam': '',
    ...buildProcessFiles({ processId: 10, name: compositorName }, { processId: 11, name: 'steam' }),
  });
  const { status } = await createRouteClient(createLinksRoutes, host).post('/links/open', { url });
  return { host, status, programs: listExecutedCommands(host).map((argv) => argv.slice(-2)) };
}

test.each([
  ['kwin_wayland', ['xdg-open', 'https://example.com/a?b=1&c=2']],
  ['gamescope-wl', ['steam', 'steam://openurl/https://example.com/a?b=1&c=2']],
])('opens a link under %s with %j', async (compositorName, expectedArgv) => {
  const { programs } = await openLink('https://example.com/a?b=1&c=2', compositorName);

  expect(programs).toEqual([expectedArgv]);
});

test('normalizes a link as it is pasted', async () => {
  const { programs } = await openLink(' HTTP://Example.com/"é"\n');

  expect(programs).toEqual([['xdg-open', 'http://example.com/%22%C3%A9%22']]);
});

test.each([
  'file:///home/deck/notes.txt',
  'steam://rungameid/10',
  'javascript:void(0)',
  '--help',
  'example.com',
  'https://',
  'https://[',
  'https://example.com/\nsteam://exit',
  'https://example.com/'.padEnd(2001, 'a'),
])('refuses the link %#', async (url) => {
  expect(await openLink(url)).toMatchObject({ status: 400, programs: [] });
});

test('fails without a display session', async () => {
  expect(await openLink('https://example.com/', 'sddm')).toMatchObject({
    status: 502,
    programs: [],
  });
});

test('logs the phone but not the link', async () => {
  const { host } = await openLink('https://example.com/$reset?token=hunter2');

  const log = jest.mocked(host.writeLogLine).mock.calls.join();
  expect(log).toContain('Test phone');
  expect(log).not.toContain('hunter2');
});
