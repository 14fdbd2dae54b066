import pLimit from 'p-limit';
import { useState } from 'react';
import {
  changeBoxVolume,
  fetchAudioState,
  setAudioOutput,
  setBoxMute,
} from '../../services/agent/api/audio.api';
import type { VolumeDirection } from '../../services/tv/tv.types';
import { usePolledResource } from './usePolledResource';

export const VOLUME_STEP_PCT = 5;
// Further steps are dropped, so the volume of a slow box stops moving when the key is released.
const MAX_PENDING_CHANGES = 3;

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
