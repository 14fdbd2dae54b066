import type { DisplayStatus, DisplayUnit } from '@armrest/shared';
import { formatGigabytes } from '../../utils/formatSize';
import type { CauseId, CheckResult } from './diagnosis.types';

// An estimate of the space that Steam needs to update itself and start.
const MIN_HOME_FREE_GB = 1;

export const UNREADABLE: CheckResult = { status: 'unknown', reason: 'unreadable' };

export function checkConnectors({ connectors }: DisplayStatus): CheckResult {
  if (connectors === null) return UNREADABLE;
  if (connectors.every(({ isConnected }) => isConnected === false)) {
    return { status: 'failed', cause: 'cable_unplugged' };
  }
  const attachedConnectors = connectors.filter(({ isConnected }) => isConnected);
  if (attachedConnectors.length === 0) return UNREADABLE;

  const disabledConnector = attachedConnectors.find(({ isEnabled }) => !isEnabled);
  if (!disabledConnector) return { status: 'passed' };
  // With a monitor beside the TV, the connectors do not identify which display is the TV.
  return attachedConnectors.some(({ isEnabled }) => isEnabled)
    ? { status: 'unknown', reason: 'mixed_connectors', values: { name: disabledConnector.name } }
    : { status: 'failed', cause: 'no_signal' };
}

function createUnitFailure(cause: CauseId, { unit }: DisplayUnit): CheckResult {
  return { status: 'failed', cause, unit };
}

function isStopped({ isInstalled, activeState }: DisplayUnit): boolean {
  return isInstalled && (activeState === 'failed' || activeState === 'inactive');
}

export function checkSession(display: DisplayStatus): CheckResult {
  const { displayManager, gameModeSession, session } = display;
  if (displayManager?.isCrashLooping) {
    return createUnitFailure('display_manager_crash_loop', displayManager);
  }
  // Game Mode's unit keeps its last failure while the desktop runs.
  if (session !== 'desktop' && gameModeSession?.isCrashLooping) {
    return createUnitFailure('game_mode_crash_loop', gameModeSession);
  }
  if (session === 'unknown') return diagnoseMissingSession(display);
  if (!displayManager || !gameModeSession) return UNREADABLE;
  return { status: 'passed', values: { context: session } };
}

function diagnoseMissingSession({ displayManager, gameModeSession }: DisplayStatus): CheckResult {
  if (displayManager && isStopped(displayManager)) {
    return createUnitFailure('display_manager_stopped', displayManager);
  }
  if (gameModeSession?.activeState === 'failed') {
    return createUnitFailure('game_mode_failed', gameModeSession);
  }
  if (!displayManager || !gameModeSession) return UNREADABLE;
  // A box without Game Mode can run a desktop that the agent does not recognize.
  if (!gameModeSession.isInstalled) return { status: 'unknown', reason: 'unrecognized_session' };
  return createUnitFailure(
    'no_session',
    displayManager.isInstalled ? displayManager : gameModeSession,
  );
}

export function checkSteam({ steam, session, gameModeSession }: DisplayStatus): CheckResult {
  const hasNoGameMode = session === 'unknown' && gameModeSession?.isInstalled === false;
  if (session === 'desktop' || hasNoGameMode)
    return { status: 'passed', values: { context: 'desktop' } };
  if (steam === null) return { status: 'unknown', reason: 'agent_outdated' };

  const unit = steam.unit ?? gameModeSession?.unit;
  // On Bazzite no session runs between two crashes of Steam.
  if (steam.state === 'crash_looping') return { status: 'failed', cause: 'steam_crash_loop', unit };
  if (session === 'unknown') return { status: 'unknown', reason: 'no_game_mode' };
  switch (steam.state) {
    case 'running':
      return { status: 'passed' };
    case 'starting':
      return { status: 'unknown', reason: 'steam_starting' };
    case 'stopped':
      return { status: 'failed', cause: 'steam_stopped', unit };
    case 'unknown':
      return UNREADABLE;
  }
}

export function checkDisk({ homeFreeGb }: Pick<DisplayStatus, 'homeFreeGb'>): CheckResult {
  if (homeFreeGb === null) return UNREADABLE;
  const values = { freeSpace: formatGigabytes(homeFreeGb) };
  return homeFreeGb < MIN_HOME_FREE_GB
    ? { status: 'failed', cause: 'disk_full', values }
    : { status: 'passed', values };
}
