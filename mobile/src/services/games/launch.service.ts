import { t } from 'i18next';
import type { LaunchTarget } from '../../types/game.types';
import { describeError } from '../agent/describeError';
import type { AgentClient } from '../agent/agentClient.types';
import { hasErrorCode } from '../agent/agentError';
import { launchGame } from '../agent/api/games.api';
import { runLauncher } from '../agent/api/launchers.api';
import { startStream } from '../agent/api/remotePlay.api';

export function requestLaunch(client: AgentClient, target: LaunchTarget): Promise<void> {
  switch (target.kind) {
    case 'game':
      return launchGame(client, target.appId);
    case 'launcher':
      return runLauncher(client, target.command, target.name);
    case 'stream':
      return startStream(client, target.hostId, target.appId);
  }
}

export function describeLaunchError(error: unknown, target: LaunchTarget): string {
  if (hasErrorCode(error, 'not_found')) {
    return t(`games.launch.notFound.${target.kind}`, { name: target.name });
  }
  if (target.kind === 'launcher' && hasErrorCode(error, 'command_failed')) {
    return t('games.launch.startFailed', { name: target.name });
  }
  if (!hasErrorCode(error, 'unsupported')) return describeError(error);
  if (target.kind === 'stream') return t('games.launch.hostOffline', { name: target.hostName });
  return t('games.launch.steamMissing');
}
