import { mkdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import type { SimulatedBox } from '../simulatedBox/simulatedBox';
import { DOWNLOADING_GAME, getSimulatedAppId } from '../simulatedBox/steam/simulatedGames';
import type { SimulatedHome } from '../simulatedHome';

const STATE_DIRECTORY = join(__dirname, '../../output/agent-state');
const TICK_INTERVAL_MS = 1000;
const PIN_RENEWAL_MS = 4 * 60 * 1000;
const STARTUP_DELAY_MS = 8000;
const RATE_LOG_INTERVAL_MS = 60_000;
const DOWNLOAD_DURATION_MS = 25 * 60 * 1000;
const INITIAL_PLAY_TIME_MS = 42 * 60 * 1000;

/** Keeps the agent's key and pairings, so a box in the preview stays paired across restarts. */
function persistAgentState({ machine, profile }: SimulatedBox): void {
  const stateDirectory = join(STATE_DIRECTORY, profile.hostname);
  const configDirectory = machine.resolvePath(`${profile.homeDirectory}/.config`);
  mkdirSync(stateDirectory, { recursive: true });
  mkdirSync(configDirectory, { recursive: true });
  symlinkSync(stateDirectory, join(configDirectory, 'armrest'));
}

/** Reopens the PIN after each pairing and before it expires, so the printed PIN is always valid. */
function keepPinOpen(box: SimulatedBox): void {
  let lastOpening = { port: 0, deviceIds: '', timeMs: 0 };
  setInterval(() => {
    if (!box.isAgentRunning) return;
    const { port } = box.agent;
    const deviceIds = box.agent
      .listDevices()
      .map(({ id }) => id)
      .join();
    const isUnchanged = port === lastOpening.port && deviceIds === lastOpening.deviceIds;
    if (isUnchanged && Date.now() - lastOpening.timeMs < PIN_RENEWAL_MS) return;
    lastOpening = { port, deviceIds, timeMs: Date.now() };
    void box.openPairing();
  }, TICK_INTERVAL_MS);
}

function runDownload({ steam }: SimulatedBox): void {
  steam.logDownloadRate();
  const rateTimer = setInterval(() => steam.logDownloadRate(), RATE_LOG_INTERVAL_MS);
  setTimeout(() => {
    clearInterval(rateTimer);
    steam.installGame(DOWNLOADING_GAME);
  }, DOWNLOAD_DURATION_MS);
}

/** Starts `home` as a person sees it in the preview: covers, moving readings and a running game. */
export async function startPreviewScenario(home: SimulatedHome): Promise<void> {
  for (const box of home.boxes) {
    persistAgentState(box);
    keepPinOpen(box);
    runDownload(box);
    box.power.startupDelayMs = STARTUP_DELAY_MS;
    box.systemd.initialSessionAgeMs = 0;
    setInterval(() => box.hardware.advanceReadings(), TICK_INTERVAL_MS);
    await box.steam.writeCovers();
  }
  home.pc.steam.startGame(getSimulatedAppId('Ember Ridge'), Date.now() - INITIAL_PLAY_TIME_MS);
  for (const padName of ['DualSense', 'Xbox']) home.pc.controllers.setPadOn(padName, true);
  await home.startDevices();
}
