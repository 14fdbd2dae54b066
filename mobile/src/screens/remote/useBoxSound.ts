import type { MediaCommand } from '@armrest/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { usePreferencesStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import type { AgentClient } from '../../services/agent/agentClient.types';
import {
  changeBoxVolume,
  fetchAudioState,
  setAudioOutput,
  setBoxMute,
} from '../../services/agent/api/audio.api';
import { fetchMediaState, sendMediaCommand } from '../../services/agent/api/media.api';
import type { VolumeDirection } from '../../services/tv/tv.types';

export const VOLUME_STEP_PCT = 5;
// Further steps are dropped, so the volume of a slow box stops moving when the key is released.
const MAX_PENDING_CHANGES = 3;

export type BoxAudio = ReturnType<typeof useAudio>;
export type BoxMedia = ReturnType<typeof useMedia>;

/** The active box's volume and outputs. Every value is one that the box has reported. */
export function useAudio() {
  const { data, hasLoadFailed, applyChange, countPendingChanges } = usePolledResource(
    'audio',
    fetchAudioState,
  );
  const [levelQueue] = useState(() => pLimit(1));
  // A relative output passes keys to the TV, and its own level and mute state mean nothing.
  const absoluteVolume = data?.volume?.isRelative ? null : data?.volume;
  const isMuted = absoluteVolume?.isMuted ?? false;

  function stepVolume(direction: VolumeDirection) {
    if (countPendingChanges() >= MAX_PENDING_CHANGES) return;
    const stepPct = direction === 'up' ? VOLUME_STEP_PCT : -VOLUME_STEP_PCT;
    void applyChange(async (client) => ({ volume: await changeBoxVolume(client, { stepPct }) }));
  }

  /** Sends one level at a time. A newer level replaces a queued one, which then never settles. */
  function setVolume(volumePct: number): Promise<void> {
    levelQueue.clearQueue();
    return levelQueue(() =>
      applyChange(async (client) => ({ volume: await changeBoxVolume(client, { volumePct }) })),
    );
  }

  function toggleMute() {
    void applyChange(async (client) => ({ volume: await setBoxMute(client, !isMuted) }));
  }

  function setOutput(outputId: string) {
    void applyChange((client) => setAudioOutput(client, outputId));
  }

  return {
    audioState: data,
    hasLoadFailed,
    levelPct: absoluteVolume?.volumePct ?? null,
    isMuted,
    stepVolume,
    setVolume,
    toggleMute,
    setOutput,
  };
}

/** The active box's media player, which is null while none runs. */
export function useMedia() {
  const { data, applyChange } = usePolledResource('media', fetchMediaState);
  const player = data?.player ?? null;

  function sendCommand(command: MediaCommand) {
    if (player) void applyChange((client) => sendMediaCommand(client, player.id, command));
  }

  return { player, sendCommand };
}

/** Polls a resource of the active box. `applyChange` merges the response to a request into it. */
function usePolledResource<T extends object>(
  resourceName: string,
  fetchResource: (client: AgentClient) => Promise<T | null>,
) {
  const client = useAgentClient();
  const queryClient = useQueryClient();
  const queryKey = [useActiveBox().id, resourceName];
  const { showErrorToast } = useToast();
  const refetchIntervalMs = usePreferencesStore((state) => state.pollSeconds * 1000);
  const { data, isError } = useAgentQuery(resourceName, fetchResource, { refetchIntervalMs });

  const { mutateAsync } = useMutation({
    mutationKey: queryKey,
    mutationFn: (sendChange: (client: AgentClient) => Promise<Partial<T>>) => sendChange(client),
    async onSuccess(changes) {
      // A poll that started before the change would restore the old value.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<T>(queryKey, (state) => state && { ...state, ...changes });
    },
  });

  /** Never rejects. */
  async function applyChange(sendChange: (client: AgentClient) => Promise<Partial<T>>) {
    await mutateAsync(sendChange).catch(showErrorToast);
  }

  return {
    data,
    hasLoadFailed: isError,
    applyChange,
    countPendingChanges: () => queryClient.isMutating({ mutationKey: queryKey }),
  };
}
