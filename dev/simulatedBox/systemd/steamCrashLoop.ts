import { existsSync } from 'node:fs';
import type { SimulatedBox } from '../simulatedBox';
import { GAME_MODE_UNIT, STEAM_LAUNCHER_UNIT } from './unitCatalog';

const CRASH_INTERVAL_MS = 5000;
const CRASH_MESSAGE = 'steam.sh: Segmentation fault (core dumped)';

/** Steam crashes and starts again, while Game Mode's unit stays active, until the session changes. */
export function startSteamCrashLoop({ machine, steam, systemd }: SimulatedBox): void {
  const isSteamOs = machine.profile.kind === 'handheld';

  function crashSteam(): void {
    steam.stopSteam();
    if (isSteamOs) {
      machine.writeFile('/tmp/steamos-short-session-tracker', 'frog\n'.repeat(2));
      systemd.setUnitState(STEAM_LAUNCHER_UNIT, 'crash-looping');
    } else {
      // Bazzite's session script discards the exit code, so no unit records a failure.
      machine.writeFile('/tmp/chimeraos-short-session-tracker', 'steam failed\n'.repeat(3));
    }
    systemd.appendJournalLines(isSteamOs ? STEAM_LAUNCHER_UNIT : GAME_MODE_UNIT, [CRASH_MESSAGE]);
    steam.startSteam();
  }

  crashSteam();
  const timer = setInterval(() => {
    if (existsSync(machine.rootDirectory)) crashSteam();
    else clearInterval(timer);
  }, CRASH_INTERVAL_MS).unref();
  machine.once('sessionChanged', () => clearInterval(timer));
}
