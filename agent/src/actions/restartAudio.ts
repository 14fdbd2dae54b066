import { AUDIO_UNITS, pollUntil, splitScopedUnit, type ActionOutcome } from '@armrest/shared';
import { readVolume } from '../audio/volume';
import { runCheckedCommand, runCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { readUnitProperties } from '../services/unitStates';

const POLL_OPTIONS = { timeoutMs: 10_000, intervalMs: 250 };

/** Restarts PipeWire's services, and resolves once they run and an output is active. */
export async function restartAudio(host: LinuxHost, requester: Requester): Promise<ActionOutcome> {
  const units = await readInstalledUnits(host);
  const unitNames = units.map(({ unit }) => splitScopedUnit(unit).unitName);
  // systemd refuses to start a unit that has reached its start limit, until that counter is reset.
  await runCommand(host, 'resetAudioUnits', { values: { unitNames }, requester });
  await runCheckedCommand(host, 'restartAudioUnits', { values: { unitNames }, requester });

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
