import type { CommandId } from '../commands/commandTable';
import { runCommand } from '../commands/runCommand';
import { isProgramInstalled, readHostFile } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

export type TargetSession = 'game' | 'desktop';
type SessionSwitcher = Record<TargetSession, CommandId>;

/** `steamos-session-select` passes its argument to this script where it exists. */
const SESSION_SCRIPT_PATH = '/usr/lib/os-session-select';

/** Starts no child process, so it cannot fail on an unresponsive box. */
export function hasSessionSwitcher(host: LinuxHost): boolean {
  return ['steamosctl', 'steamos-session-select'].some((name) => isProgramInstalled(host, name));
}

/** Resolves to the commands that switch sessions on this box, or to null when it has none. */
export async function detectSessionSwitcher(host: LinuxHost): Promise<SessionSwitcher | null> {
  if (await isSteamosctlUsable(host))
    return { game: 'switchToGameMode', desktop: 'switchToDesktop' };
  if (!isProgramInstalled(host, 'steamos-session-select')) return null;

  // ChimeraOS's script rejects the session name `gamescope`.
  const sessionScript = await readHostFile(host, SESSION_SCRIPT_PATH);
  return sessionScript?.includes('steam-plus')
    ? { game: 'selectSteamPlusSession', desktop: 'selectDesktopSession' }
    : { game: 'selectGamescopeSession', desktop: 'selectPlasmaSession' };
}

async function isSteamosctlUsable(host: LinuxHost): Promise<boolean> {
  if (!isProgramInstalled(host, 'steamosctl')) return false;
  // Without session management, as on Bazzite 43, steamosctl prints an error yet exits with 0.
  const { stdout } = await runCommand(host, 'probeSteamosctl');
  return ['game', 'desktop'].includes(stdout.trim());
}
