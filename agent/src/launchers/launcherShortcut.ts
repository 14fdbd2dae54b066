import { appendFile, mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pollUntil } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import type { Shortcut } from '../steam/formats/shortcuts';
import { isGameRunning } from '../steam/runningGames';
import { launchSteamApp, runSteam } from '../steam/steamClient';
import type { AllowedLauncher } from './defaultLaunchers';
import { computeLauncherId, findLauncherId } from '../steam/launcherId';

const REGISTRATION_TIMEOUT_MS = 8000;
const FIRST_LAUNCH_TIMEOUT_MS = 2000;
/** Steam ignores `steam://addnonsteamgame` unless this file exists, so a web page cannot use it. */
const ADD_SHORTCUT_MARKER_PATH = '/tmp/addnonsteamgamefile';

/**
 * Starts `launcher` through a Steam shortcut, since Game Mode displays only what Steam started.
 * Steam runs a shortcut in a shell, so the shortcut holds the launcher's id and never its command.
 */
export async function launchThroughSteam(
  context: AgentContext,
  launcher: AllowedLauncher,
  requester: Requester,
): Promise<void> {
  const knownShortcut = await findShortcut(context, launcher);
  const { appId } = knownShortcut ?? (await registerShortcut(context, launcher, requester));
  await launchSteamApp(context, { appId }, requester);
  if (knownShortcut) return;

  // The first launch of a new shortcut may only open its library page.
  const isRunning = () => isGameRunning(context.processScanner, appId);
  if (await pollUntil(isRunning, { timeoutMs: FIRST_LAUNCH_TIMEOUT_MS })) return;
  await launchSteamApp(context, { appId }, requester);
}

async function findShortcut(
  { host, steamLibrary }: AgentContext,
  { argv }: AllowedLauncher,
): Promise<Shortcut | undefined> {
  const launcherId = computeLauncherId(argv);
  const { shortcuts } = await steamLibrary.readCatalog();
  return shortcuts.find(
    ({ commandLine }) =>
      findLauncherId(commandLine) === launcherId && commandLine.includes(host.executablePath),
  );
}

async function registerShortcut(
  context: AgentContext,
  launcher: AllowedLauncher,
  requester: Requester,
): Promise<Shortcut> {
  const { host } = context;
  const desktopEntryPath = await writeDesktopEntry(host, launcher);
  // `steamos-add-to-steam` is not used: on Bazzite's GNOME image it exits 0 and adds nothing.
  await appendFile(resolveHostPath(host, ADD_SHORTCUT_MARKER_PATH), '');
  const url = `steam://addnonsteamgame/${encodeURIComponent(desktopEntryPath)}`;
  await runSteam(context, url, { requester });

  const shortcut = await pollUntil(() => findShortcut(context, launcher), {
    timeoutMs: REGISTRATION_TIMEOUT_MS,
  });
  if (shortcut) return shortcut;
  throw new ApiError(
    'command_failed',
    `Steam did not add the shortcut: path=${desktopEntryPath} timeoutMs=${REGISTRATION_TIMEOUT_MS}`,
  );
}

async function writeDesktopEntry(host: LinuxHost, launcher: AllowedLauncher): Promise<string> {
  const launcherId = computeLauncherId(launcher.argv);
  const path = `${host.configDirectory}/armrest/shortcuts/${launcherId}.desktop`;
  const lines = [
    '[Desktop Entry]',
    'Type=Application',
    // A line break in the label would start another key, such as `Exec`.
    `Name=${launcher.label.replace(/\p{Cc}/gu, ' ')}`,
    `Exec=${quoteExecArgument(host.executablePath)} run-launcher ${launcherId}`,
  ];
  await mkdir(resolveHostPath(host, dirname(path)), { recursive: true });
  // A backslash is doubled in every value, in addition to the quoting of `Exec`.
  await writeFile(resolveHostPath(host, path), `${lines.join('\n').replaceAll('\\', '\\\\')}\n`);
  return path;
}

/** Quotes as section 7 of the Desktop Entry Specification requires. */
function quoteExecArgument(argument: string): string {
  return `"${argument.replace(/["`$\\]/g, '\\$&').replaceAll('%', '%%')}"`;
}
