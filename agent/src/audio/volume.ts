import type { BoxVolume, VolumeRequest } from '@armrest/shared';
import { runCheckedCommand, runCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';

/** Resolves to null while no output is active; wpctl's exit code for that varies by version. */
export async function readVolume(host: LinuxHost): Promise<BoxVolume | null> {
  const { stdout } = await runCommand(host, 'readVolume');
  const level = /^Volume: (\d+\.\d+)/.exec(stdout)?.[1];
  if (level === undefined) return null;
  return { volumePct: Math.round(Number(level) * 100), isMuted: stdout.includes('[MUTED]') };
}

/** A step up also unmutes, as on a TV remote. */
export async function changeVolume(
  host: LinuxHost,
  request: VolumeRequest,
  requester: Requester,
): Promise<BoxVolume> {
  const values = { volume: formatVolumeArgument(request) };
  await runCheckedCommand(host, 'setVolume', { values, requester });
  const volume = await readChangedVolume(host);
  const isStepUp = 'stepPct' in request && request.stepPct > 0;
  return volume.isMuted && isStepUp ? setMute(host, false, requester) : volume;
}

export async function setMute(
  host: LinuxHost,
  isMuted: boolean,
  requester: Requester,
): Promise<BoxVolume> {
  await runCheckedCommand(host, 'setMute', { values: { isMuted: isMuted ? '1' : '0' }, requester });
  return readChangedVolume(host);
}

function formatVolumeArgument(request: VolumeRequest): string {
  if ('volumePct' in request) return `${request.volumePct}%`;
  return `${Math.abs(request.stepPct)}%${request.stepPct < 0 ? '-' : '+'}`;
}

async function readChangedVolume(host: LinuxHost): Promise<BoxVolume> {
  const volume = await readVolume(host);
  if (!volume) throw new ApiError('command_failed', 'wpctl reported no volume after the change');
  return volume;
}
