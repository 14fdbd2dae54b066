import type { MediaCommand } from '@armrest/shared';
import { fetchMediaState, sendMediaCommand } from '../../services/agent/api/media.api';
import { usePolledResource } from './usePolledResource';

/** The active box's media player, which is null while none runs. */
export function useMedia() {
  const { data, applyChange } = usePolledResource('media', fetchMediaState);
  const player = data?.player ?? null;

  function sendCommand(command: MediaCommand) {
    if (player) void applyChange((client) => sendMediaCommand(client, player.id, command));
  }

  return { player, sendCommand };
}
