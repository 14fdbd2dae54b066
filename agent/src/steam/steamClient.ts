import type { AgentContext } from '../agentContext';
import type { CommandId } from '../commands/commandTable';
import type { CommandOptions } from '../commands/runCommand';
import { hasHostPath, isFlatpakInstalled, isProgramInstalled } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { readDisplaySession } from '../session/displaySession';
import { launchInDisplaySession } from '../session/launchInDisplaySession';
import { formatGameId } from './gameId';
import { isGameRunning } from './runningGames';
import type { SteamPackaging } from './steamRoots';

export const STEAM_PROCESS_NAME = 'steam';
const STEAM_FLATPAK_ID = 'com.valvesoftware.Steam';
// Fedora and Arch Linux have no `/snap`.
const STEAM_SNAP_PATHS = ['/snap/bin/steam', '/var/lib/snapd/snap/bin/steam'];

const COMMAND_IDS: Record<SteamPackaging, CommandId> = {
  native: 'runNativeSteam',
  flatpak: 'runFlatpakSteam',
  snap: 'runSnapSteam',
};

interface SteamOptions extends Omit<CommandOptions, 'values'> {
  /** Selects the Steam on a box that has several. The default is the one that runs. */
  packaging?: SteamPackaging;
}

export function isSteamInstalled(host: LinuxHost): boolean {
  return listInstalledPackagings(host).length > 0;
}

export function isSteamRunning(context: AgentContext): boolean {
  return readSteamStartTimeMs(context) !== null;
}

/** Returns null when Steam is not running. */
export function readSteamStartTimeMs({ processScanner }: AgentContext): number | null {
  return processScanner.findProcesses(STEAM_PROCESS_NAME)[0]?.startedAtMs ?? null;
}

/** Does nothing when the app is running, so a repeated request is harmless. */
export async function launchSteamApp(
  context: AgentContext,
  { appId, packaging }: { appId: number; packaging?: SteamPackaging },
  requester: Requester,
): Promise<void> {
  if (isGameRunning(context.processScanner, appId)) return;
  await runSteam(context, `steam://rungameid/${formatGameId(appId)}`, { requester, packaging });
}

/**
 * Passes Steam a `steam://` URL or an option. Outside Game Mode, that starts a Steam that is not
 * running. Throws `unsupported` when it is not installed.
 */
export async function runSteam(
  context: AgentContext,
  argument: string,
  options: SteamOptions,
): Promise<void> {
  const preferredPackaging = options.packaging ?? readRunningPackaging(context);
  const packagings = listInstalledPackagings(context.host);
  const packaging = packagings.find((name) => name === preferredPackaging) ?? packagings[0];
  if (!packaging) {
    throw new ApiError('unsupported', 'Steam is not installed: packagings=native,flatpak,snap');
  }
  // Game Mode starts its own Steam, which exits at once when it finds another. That ends the
  // session, and after three such short runs SteamOS resets Steam.
  if (readDisplaySession(context) === 'game' && !isSteamRunning(context)) {
    throw new ApiError(
      'command_failed',
      `Game Mode has not started Steam yet: packaging=${packaging}`,
    );
  }
  const values = { argument };
  await launchInDisplaySession(context, selectCommandId(context, packaging), {
    ...options,
    values,
  });
}

/** On Bazzite's deck images, a Steam that starts without the wrapper changes its update branch. */
function selectCommandId(context: AgentContext, packaging: SteamPackaging): CommandId {
  const hasWrapper = packaging === 'native' && isProgramInstalled(context.host, 'bazzite-steam');
  return hasWrapper && !isSteamRunning(context) ? 'runBazziteSteam' : COMMAND_IDS[packaging];
}

function listInstalledPackagings(host: LinuxHost): SteamPackaging[] {
  const packagings: SteamPackaging[] = [];
  if (isProgramInstalled(host, 'steam')) packagings.push('native');
  if (isFlatpakInstalled(host, STEAM_FLATPAK_ID)) packagings.push('flatpak');
  if (STEAM_SNAP_PATHS.some((path) => hasHostPath(host, path))) {
    packagings.push('snap');
  }
  return packagings;
}

function readRunningPackaging({ processScanner }: AgentContext): SteamPackaging | null {
  const [steamProcess] = processScanner.findProcesses(STEAM_PROCESS_NAME);
  if (!steamProcess) return null;

  const environment = processScanner.readEnvironment(steamProcess.processId);
  if (environment.FLATPAK_ID === STEAM_FLATPAK_ID) return 'flatpak';
  return environment.SNAP_NAME === 'steam' ? 'snap' : 'native';
}
