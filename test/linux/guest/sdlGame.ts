import { startPythonScript } from './guestShell';

const RESULT_PATTERN = /^result (\S+) (\S+)\n/gm;

export const MAX_MAGNITUDE = 0xffff;

/** Runs sdlRumble.py, and resolves when it has opened the first pad. The caller stops it. */
export async function startSdlGame() {
  const game = startPythonScript('sdlRumble.py');
  await game.waitForOutput('Opened\n');
  const listResults = () => [...game.output.matchAll(RESULT_PATTERN)];

  async function runCommand(line: string) {
    const resultIndex = listResults().length;
    game.writeLine(line);
    while (listResults().length === resultIndex) await game.waitForNextOutput();
    const result = listResults()[resultIndex];
    return { guestTimeMs: Number(result?.[1]), returnValue: Number(result?.[2]) };
  }

  return {
    setRumble: (strongMagnitude: number, weakMagnitude: number, durationMs = 60_000) =>
      runCommand(`${strongMagnitude} ${weakMagnitude} ${durationMs}`),
    readGuestTimeMs: async () => (await runCommand('')).guestTimeMs,
    stopGame: () => game.stopProcess(),
  };
}

export type SdlGame = Awaited<ReturnType<typeof startSdlGame>>;
