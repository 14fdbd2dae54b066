import { utimesSync } from 'node:fs';
import { createAgentContext } from '../agentContext';
import { resolveHostPath } from '../host/hostFiles';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { stubPrograms } from '../testing/stubPrograms';
import { formatUnitBlock } from '../testing/unitBlock';
import { readSteamHealth } from './steamHealth';

const CURRENT_TIME_S = 1_800_000_000;
const STEAMOS_TRACKER = { trackerName: 'steamos', trackerText: 'frog\nfrog\n' };
const BAZZITE_TRACKER = { trackerName: 'chimeraos', trackerText: 'steam failed\nsteam failed\n' };
const LAUNCHER_UNIT = { Id: 'steam-launcher.service' };

function createProcess(processId: number, name: string, ageS: number | null) {
  return ageS === null ? [] : [{ processId, name, startTicks: (CURRENT_TIME_S - ageS) * 100 }];
}

function formatFailureEntry(ageS: number): string {
  const timestamp = String((CURRENT_TIME_S - ageS) * 1e6);
  return `${JSON.stringify({ __REALTIME_TIMESTAMP: timestamp, __MONOTONIC_TIMESTAMP: timestamp })}\n`;
}

function readHealth({
  steamAgeS = 20 as number | null,
  compositorAgeS = 600,
  displayManagerAgeS = 600,
  trackerName = 'steamos',
  trackerText = '',
  trackerAgeS = 25,
  launcherUnit = { LoadState: 'not-found' } as Record<string, string>,
  failureAgesS = [] as number[],
}) {
  const trackerPath = `/tmp/${trackerName}-short-session-tracker`;
  const processFiles = buildProcessFiles(
    ...createProcess(10, 'gamescope-wl', compositorAgeS),
    ...createProcess(20, 'steam', steamAgeS),
  );
  const host = createTestHost(
    { ...processFiles, [trackerPath]: trackerText },
    { getTimeMs: () => CURRENT_TIME_S * 1000 },
  );
  utimesSync(resolveHostPath(host, trackerPath), CURRENT_TIME_S, CURRENT_TIME_S - trackerAgeS);
  stubPrograms(host, {
    journalctl: failureAgesS.map(formatFailureEntry).join(''),
    '--timestamp=unix': `@${CURRENT_TIME_S - displayManagerAgeS}\n`,
    '--value': '0\n',
    show: formatUnitBlock(launcherUnit),
  });
  return readSteamHealth(createAgentContext(host));
}

test.each([
  ['has run for 20 s', 'running', {}],
  ['has run for 2 s', 'starting', { steamAgeS: 2 }],
  ['is missing in a new session', 'starting', { steamAgeS: null, compositorAgeS: 5 }],
  ['is missing in an old session', 'stopped', { steamAgeS: null }],
  ['had one short session', 'running', { trackerText: 'frog\n' }],
  ['had two short sessions on SteamOS', 'crash_looping', STEAMOS_TRACKER],
  ['had them before a restart on SteamOS', 'running', { ...STEAMOS_TRACKER, compositorAgeS: 22 }],
  [
    'had two short sessions on Bazzite',
    'crash_looping',
    { ...BAZZITE_TRACKER, compositorAgeS: 22 },
  ],
  [
    'had them before a restart on Bazzite',
    'running',
    { ...BAZZITE_TRACKER, displayManagerAgeS: 23 },
  ],
  [
    'had them an hour ago',
    'running',
    { ...BAZZITE_TRACKER, trackerAgeS: 3600, displayManagerAgeS: 9000 },
  ],
  [
    'follows two failures of gamescope',
    'running',
    { ...BAZZITE_TRACKER, trackerText: 'gamescope failed\n'.repeat(2) },
  ],
])('when Steam %s, its state is %s', async (_condition, state, options) => {
  expect(await readHealth(options)).toEqual({ state, unit: null });
});

test('reports the crash loop of steam-launcher.service while gamescope keeps running', async () => {
  const health = await readHealth({
    steamAgeS: 1,
    launcherUnit: LAUNCHER_UNIT,
    failureAgesS: [8, 5, 2],
  });

  expect(health).toEqual({ state: 'crash_looping', unit: 'user/steam-launcher.service' });
});
