import type { AgentClient } from '../agent/agentClient.types';
import { AgentError } from '../agent/agentError';
import { setAudioOutput, setBoxMute, setBoxVolume } from '../agent/api/audio.api';
import type { TvClient, TvCommandResult } from '../tv/tv.types';
import type { BoxSoundFix, TvSoundFix } from './diagnosis.types';

// Both are audible, and low enough for a TV or a box whose own volume is high.
const RESTORED_BOX_VOLUME_PCT = 50;
const TV_VOLUME_STEP_COUNT = 5;

/** Throws `command_failed` unless the box reports the change. */
export async function applyBoxSoundFix(client: AgentClient, fix: BoxSoundFix): Promise<void> {
  if (await sendBoxChange(client, fix)) return;
  throw new AgentError('command_failed', `Audio change had no effect: change=${fix.change}`);
}

async function sendBoxChange(client: AgentClient, fix: BoxSoundFix): Promise<boolean> {
  switch (fix.change) {
    case 'unmute':
      return !(await setBoxMute(client, false)).isMuted;
    case 'raise_volume':
      return (await setBoxVolume(client, RESTORED_BOX_VOLUME_PCT)).volumePct > 0;
    case 'select_output': {
      const { outputs } = await setAudioOutput(client, fix.output.id);
      return outputs.some(({ id, isActive }) => id === fix.output.id && isActive);
    }
  }
}

export async function applyTvSoundFix(client: TvClient, fix: TvSoundFix): Promise<TvCommandResult> {
  if (fix.change === 'unmute') return client.setMute(false);
  for (let stepIndex = 0; stepIndex < TV_VOLUME_STEP_COUNT; stepIndex++) {
    if ((await client.stepVolume('up')) === 'sent') return 'sent';
  }
  return 'confirmed';
}
