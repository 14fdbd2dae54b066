import {
  fetchAudioState,
  setAudioOutput,
  setBoxMute,
  stepBoxVolume,
} from '../../services/agent/api/audio.api';
import { usePolledResource } from './usePolledResource';

// Further steps are dropped, so the volume of a slow box stops moving when the key is released.
const MAX_PENDING_CHANGES = 3;

/** The active box's volume and outputs. Every value is one that the box has reported. */
export function useAudio() {
  const { data, hasLoadFailed, applyChange, countPendingChanges } = usePolledResource(
    'audio',
    fetchAudioState,
  );

  function stepVolume(stepPct: number) {
    if (countPendingChanges() >= MAX_PENDING_CHANGES) return;
    applyChange(async (client) => ({ volume: await stepBoxVolume(client, stepPct) }));
  }

  function setMute(isMuted: boolean) {
    applyChange(async (client) => ({ volume: await setBoxMute(client, isMuted) }));
  }

  function setOutput(outputId: string) {
    applyChange((client) => setAudioOutput(client, outputId));
  }

  return { audioState: data, hasLoadFailed, stepVolume, setMute, setOutput };
}
