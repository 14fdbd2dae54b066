import type { ProcessScanner } from '../processes/processScanner';
import { parseGameId } from './gameId';

export const REAPER_PROCESS_NAME = 'reaper';

// The kernel truncates the name of `streaming_client` to 15 characters.
const STREAMING_CLIENT_PROCESS_NAME = 'streaming_clien';
const APP_ID_ARGUMENT_PATTERN = /^AppId=([1-9]\d*)$/;

interface RunningGame {
  appId: number;
  reaperProcessId: number;
}

/** Steam runs each game as `reaper SteamLaunch AppId=<id> -- <command>`. Newest first. */
export function listRunningGames(processScanner: ProcessScanner): RunningGame[] {
  return processScanner
    .findProcesses(REAPER_PROCESS_NAME)
    .flatMap(({ processId }) => {
      const appId = parseReaperArguments(processScanner.readArguments(processId));
      return appId ? [{ appId, reaperProcessId: processId }] : [];
    })
    .reverse();
}

export function isGameRunning(processScanner: ProcessScanner, appId: number): boolean {
  return listRunningGames(processScanner).some((game) => game.appId === appId);
}

/** True while Steam Remote Play shows a game that runs on another computer. */
export function isStreamRunning(processScanner: ProcessScanner): boolean {
  return processScanner.findProcesses(STREAMING_CLIENT_PROCESS_NAME).length > 0;
}

/** Returns the app id, or null when `argv` is not that of a game's `reaper`. */
export function parseReaperArguments(argv: readonly string[]): number | null {
  const options = argv.includes('--') ? argv.slice(0, argv.indexOf('--')) : argv;
  // `Install=1` marks the install script that Steam runs before a game's first start.
  if (!options.includes('SteamLaunch') || options.includes('Install=1')) return null;

  const digits = options.map((option) => APP_ID_ARGUMENT_PATTERN.exec(option)?.[1]).find(Boolean);
  return digits === undefined ? null : parseGameId(digits);
}
