import { rmSync } from 'node:fs';
import { createAgentContext } from '../agentContext';
import { resolveHostPath } from '../host/hostFiles';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { buildReaperProcess } from '../testing/steamFixtures';
import { quitGame } from './quitGame';

const STEAM_ID = 5;
const REAPER_ID = 50;
const WRAPPER_ID = 51;
const GAME_ID = 52;

function createRunningGame() {
  const host = createTestHost(
    buildProcessFiles(
      { processId: STEAM_ID, name: 'steam' },
      { ...buildReaperProcess(REAPER_ID, 10), parentProcessId: STEAM_ID },
      { processId: WRAPPER_ID, name: 'proton', parentProcessId: REAPER_ID },
      { processId: GAME_ID, name: 'game.exe', parentProcessId: WRAPPER_ID },
      { ...buildReaperProcess(60, 20), parentProcessId: STEAM_ID },
      { processId: 61, name: 'other.exe', parentProcessId: 60 },
    ),
  );
  return {
    signals: jest.mocked(host.signalProcess).mock.calls,
    endReaper: () => rmSync(resolveHostPath(host, `/proc/${REAPER_ID}`), { recursive: true }),
    requestQuit: (appId = 10) =>
      quitGame(createAgentContext(host), appId, { id: 'phone-1', name: 'Phone' }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("terminates only that game's processes", async () => {
  const { signals, endReaper, requestQuit } = createRunningGame();

  const result = requestQuit();
  endReaper();
  await jest.runAllTimersAsync();
  await result;

  expect(signals).toEqual([
    [WRAPPER_ID, 'SIGTERM'],
    [GAME_ID, 'SIGTERM'],
  ]);
});

test('kills a frozen game after 4 s, and not Steam', async () => {
  const { signals, endReaper, requestQuit } = createRunningGame();

  const result = requestQuit();
  await jest.advanceTimersByTimeAsync(4000);
  endReaper();
  await jest.runAllTimersAsync();
  await result;

  expect(signals.slice(2)).toEqual([
    [WRAPPER_ID, 'SIGKILL'],
    [GAME_ID, 'SIGKILL'],
    [REAPER_ID, 'SIGKILL'],
  ]);
});

test('fails when the game survives SIGKILL', async () => {
  const result = createRunningGame().requestQuit().catch(String);

  await jest.runAllTimersAsync();

  expect(await result).toContain('still running after SIGKILL: appId=10');
});

test('signals nothing for a game that is not running', async () => {
  const { signals, requestQuit } = createRunningGame();

  await requestQuit(30);

  expect(signals).toEqual([]);
});
