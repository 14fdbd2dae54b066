import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { listExecutedCommands, stubPrograms } from '../testing/stubPrograms';
import { createLogsRoutes } from './logs.routes';

const SYSTEM_UNIT = 'system/sddm.service';
const ACCESS_DENIED = {
  exitCode: 1,
  stderr: 'No journal files were opened due to insufficient permissions.\n',
};

function buildCursor(entryIndex: number) {
  return `s=${'a'.repeat(32)};i=${entryIndex.toString(16)}`;
}

function formatEntries(entryCount: number) {
  return Array.from(
    { length: entryCount },
    (_, index) =>
      `${JSON.stringify({ __CURSOR: buildCursor(index), __REALTIME_TIMESTAMP: '1', MESSAGE: 'Line' })}\n`,
  ).join('');
}

function setUpLogs(replies = {}) {
  const host = createTestHost();
  stubPrograms(host, replies);
  const client = createRouteClient(createLogsRoutes, host);
  const fetchLogs = (query: Record<string, string>) =>
    client.get(`/logs?${new URLSearchParams(query)}`);
  return { host, fetchLogs };
}

test.each([
  [{ unit: SYSTEM_UNIT }, ['--unit=sddm.service']],
  [{ unit: 'user/app-a\\x2db@1.service' }, ['--user-unit=app-a\\x2db@1.service']],
  [
    { unit: SYSTEM_UNIT, cursor: buildCursor(7) },
    ['--unit=sddm.service', `--after-cursor=${buildCursor(7)}`],
  ],
  [{ unit: SYSTEM_UNIT, maxPriority: '3' }, ['--unit=sddm.service', '--priority=3']],
])('passes %j to journalctl', async (query, expectedFilters) => {
  const { host, fetchLogs } = setUpLogs({ journalctl: formatEntries(1) });

  await fetchLogs(query);

  expect(listExecutedCommands(host)).toEqual([
    [
      'journalctl',
      ...expectedFilters,
      '--lines=201',
      '--reverse',
      '--output=json',
      '--output-fields=MESSAGE,PRIORITY',
      '--all',
    ],
  ]);
});

test.each([
  [0, 0, null],
  [200, 200, null],
  [201, 200, buildCursor(199)],
])(
  'for %d entries, responds with %d lines and nextCursor=%s',
  async (entryCount, lineCount, nextCursor) => {
    const { fetchLogs } = setUpLogs({ journalctl: formatEntries(entryCount) });

    const { body } = await fetchLogs({ unit: SYSTEM_UNIT });

    expect(body).toHaveProperty('lines.length', lineCount);
    expect(body).toHaveProperty('nextCursor', nextCursor);
  },
);

test.each([
  {},
  { unit: 'sddm.service' },
  { unit: 'system/--all.service' },
  { unit: 'system/*.service' },
  { unit: 'system/sdd?.service' },
  { unit: 'system/s[d]dm.service' },
  { unit: 'system/getty@.service' },
  { unit: `${SYSTEM_UNIT}\n` },
  { unit: `user/${'a'.repeat(248)}.service` },
  { unit: SYSTEM_UNIT, cursor: '--follow' },
  { unit: SYSTEM_UNIT, cursor: `${buildCursor(1)} --follow` },
  { unit: SYSTEM_UNIT, maxPriority: '8' },
])('rejects %j without running a program', async (query) => {
  const { host, fetchLogs } = setUpLogs();

  const { body } = await fetchLogs(query);

  expect(body).toMatchObject({ errorCode: 'invalid_request' });
  expect(host.runProgram).not.toHaveBeenCalled();
});

test.each([
  ['the system journal', SYSTEM_UNIT, { '--system': ACCESS_DENIED }],
  ['any journal', 'user/sunshine.service', { journalctl: ACCESS_DENIED }],
])('responds with permission_denied without access to %s', async (_, unit, replies) => {
  const { body } = await setUpLogs(replies).fetchLogs({ unit });

  expect(body).toMatchObject({ errorCode: 'permission_denied' });
});

test('needs no access to the system journal for the empty log of a user unit', async () => {
  const { fetchLogs } = setUpLogs({ '--system': ACCESS_DENIED });

  const { body } = await fetchLogs({ unit: 'user/syncthing.service' });

  expect(body).toEqual({ lines: [], nextCursor: null });
});

test('rejects a ninth concurrent read, and accepts reads again after the timeouts', async () => {
  const { host, fetchLogs } = setUpLogs({
    journalctl: () => Promise.reject(new Error('timed out')),
  });

  const responses = await Promise.all(
    Array.from({ length: 9 }, () => fetchLogs({ unit: SYSTEM_UNIT })),
  );
  stubPrograms(host, {});
  responses.push(await fetchLogs({ unit: SYSTEM_UNIT }));

  expect(responses.map(({ status }) => status)).toEqual([...Array(8).fill(502), 429, 200]);
});
