import { AUDIO_UNITS, pollUntil, type ActionOutcome } from '@armrest/shared';
import { readVolume } from '../audio/volume';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { restartUserUnits } from '../services/restartService';
import { readUnitProperties } from '../services/unitStates';

const POLL_OPTIONS = { timeoutMs: 10_000, intervalMs: 250 };

/** Restarts PipeWire's services, and resolves once they run and an output is active. */
export async function restartAudio(host: LinuxHost, requester: Requester): Promise<ActionOutcome> {
  const scopedUnits = (await readInstalledUnits(host)).map(({ unit }) => unit);
  await restartUserUnits(host, scopedUnits, requester);

  if (await pollUntil(() => isAudioRunning(host), POLL_OPTIONS)) return 'completed';
  throw new ApiError(
    'command_failed',
    `PipeWire has a stopped unit or no active output: timeoutMs=${POLL_OPTIONS.timeoutMs}`,
  );
}

async function readInstalledUnits(host: LinuxHost) {
  return (await readUnitProperties(host, AUDIO_UNITS)).filter(({ isInstalled }) => isInstalled);
}

async function isAudioRunning(host: LinuxHost): Promise<boolean> {
  if ((await readVolume(host)) === null) return false;
  return (await readInstalledUnits(host)).every(({ activeState }) => activeState === 'active');
}
