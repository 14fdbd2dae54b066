import '../../locales/i18n';
import { getHealthVerdict } from './boxHealth';

const POLL_TIME_MS = 1_000_000;
const RUNNING = { activeState: 'active', isInstalled: true, isCrashLooping: false };
const NO_SESSION = {
  displayManager: RUNNING,
  gameModeSession: { ...RUNNING, activeState: 'inactive' },
  session: 'unknown',
  steam: { state: 'stopped' },
};
const CRASH_LOOP = { ...NO_SESSION, gameModeSession: { ...RUNNING, isCrashLooping: true } };

function createState({ freeGb = 200, stableAgeS = 60, uptimeS = 3600, recentActions = [] } = {}) {
  const disks = [{ role: 'home', totalGb: 1000, usedGb: 1000 - freeGb }];
  return {
    telemetry: { isSessionStable: stableAgeS === 0, uptimeS, disks },
    history: [
      { telemetry: { isSessionStable: true }, receivedAtMs: POLL_TIME_MS - stableAgeS * 1000 },
    ],
    recentActions,
    polledAtMs: POLL_TIME_MS,
  };
}

test.each([
  ['a stable session after a crash loop', 'passed', { stableAgeS: 0 }, CRASH_LOOP],
  ['a crash loop that has just begun', 'game_mode_crash_loop', { stableAgeS: 5 }, CRASH_LOOP],
  ['a session switch', 'passed', { stableAgeS: 5 }, NO_SESSION],
  ['a session that stays away', 'no_session', { stableAgeS: 25 }, NO_SESSION],
  ['a boot', 'passed', { uptimeS: 20 }, NO_SESSION],
  ['a pending fix', 'recovering', { recentActions: [{ status: 'pending' }] }, CRASH_LOOP],
  ['a crash loop on a full disk', 'disk_full', { freeGb: 0.1 }, CRASH_LOOP],
  ['a crash loop with 3 GB free', 'game_mode_crash_loop', { freeGb: 3 }, CRASH_LOOP],
  ['3 GB free', 'disk_full', { freeGb: 3, stableAgeS: 0 }, undefined],
])('%s gives %s', (_, expected, stateOptions, display) => {
  const { cause, status } = getHealthVerdict(createState(stateOptions), display);

  expect(cause ?? status).toBe(expected);
});
