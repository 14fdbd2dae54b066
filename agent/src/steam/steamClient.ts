import { existsSync } from 'node:fs';
import type { AgentContext } from '../agentContext';
import type { CommandId } from '../commands/commandTable';
import { isProgramInstalled, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { launchInDisplaySession } from '../session/launchInDisplaySession';
import { isFlatpakInstalled } from './flatpak';
import { formatGameId } from './gameId';
import type { SteamPackaging } from './steamRoots';

const STEAM_PROCESS_NAME = 'steam';
const STEAM_FLATPAK_ID = 'com.valvesoftware.Steam';
const STEAM_SNAP_PATH = '/snap/bin/steam';

const COMMAND_IDS: Record<SteamPackaging, CommandId> = {
  native: 'runNativeSteam',
  flatpak: 'runFlatpakSteam',
  snap: 'runSnapSteam',
};

export function isSteamInstalled(host: LinuxHost): boolean {
  return listInstalledPackagings(host).length > 0;
}

export function isSteamRunning(context: AgentContext): boolean {
  return readSteamStartTimeMs(context) !== null;
}

/** Returns null when Steam is not running. */
export function readSteamStartTimeMs({ processTable }: AgentContext): number | null {
  return processTable.findProcesses(STEAM_PROCESS_NAME)[0]?.startedAtMs ?? null;
}

/** Starts Steam if it is not running. Throws `unsupported` when it is not installed. */
export function openSteamUrl(
  context: AgentContext,
  url: string,
  requester?: Requester,
): Promise<void> {
  return runSteam(context, url, requester);
}

export function startBigPicture(context: AgentContext, requester: Requester): Promise<void> {
  const argument = isSteamRunning(context) ? 'steam://open/bigpicture' : '-gamepadui';
  return runSteam(context, argument, requester);
}

/** `packaging` selects the Steam that lists the app, on a box that has several. */
export function launchSteamApp(
  context: AgentContext,
  { appId, packaging }: { appId: number; packaging?: SteamPackaging },
  requester: Requester,
): Promise<void> {
  return runSteam(context, `steam://rungameid/${formatGameId(appId)}`, requester, packaging);
}

async function runSteam(
  context: AgentContext,
  argument: string,
  requester: Requester | undefined,
  preferredPackaging = readRunningPackaging(context),
): Promise<void> {
  const packagings = listInstalledPackagings(context.host);
  const packaging = packagings.find((name) => name === preferredPackaging) ?? packagings[0];
  if (!packaging) {
    throw new ApiError('unsupported', 'Steam is not installed: packagings=native,flatpak,snap');
  }
  await launchInDisplaySession(context, COMMAND_IDS[packaging], {
    values: { argument },
    requester,
  });
}

function listInstalledPackagings(host: LinuxHost): SteamPackaging[] {
  const packagings: SteamPackaging[] = [];
  if (isProgramInstalled(host, 'steam')) packagings.push('native');
  if (isFlatpakInstalled(host, STEAM_FLATPAK_ID)) packagings.push('flatpak');
  if (existsSync(resolveHostPath(host, STEAM_SNAP_PATH))) packagings.push('snap');
  return packagings;
}

function readRunningPackaging({ processTable }: AgentContext): SteamPackaging | null {
  const [steamProcess] = processTable.findProcesses(STEAM_PROCESS_NAME);
  if (!steamProcess) return null;

  const environment = processTable.readEnvironment(steamProcess.processId);
  if (environment.FLATPAK_ID === STEAM_FLATPAK_ID) return 'flatpak';
  return environment.SNAP_NAME === 'steam' ? 'snap' : 'native';
}
