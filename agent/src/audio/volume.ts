import { pollUntil, type BoxVolume, type VolumeRequest } from '@armrest/shared';
import { runCheckedCommand, runCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { findRelativeSinkName, sendVolumeMessage } from './relativeVolume';

const CHANGE_TIMEOUT_MS = 500;
// A Bluetooth device with 16 levels rounds a request by up to half of one level.
const MAX_ROUNDING_PCT = 3;

/** Resolves to null while no output is active. */
export async function readVolume(host: LinuxHost): Promise<BoxVolume | null> {
  const [volume, sinkName] = await Promise.all([readMixerVolume(host), findRelativeSinkName(host)]);
  return volume && sinkName !== null ? { ...volume, isRelative: true } : volume;
}

/** A step up also unmutes, as on a TV remote. */
export async function changeVolume(
  host: LinuxHost,
  request: VolumeRequest,
  requester: Requester,
): Promise<BoxVolume> {
  const [previousVolume, sinkName] = await Promise.all([
    readActiveVolume(host),
    findRelativeSinkName(host),
  ]);
  if (sinkName !== null) {
    await stepRelativeVolume(host, sinkName, request, requester);
    return { ...previousVolume, isRelative: true };
  }
  // wpctl clamps the result to the limit, which would lower a volume that is already above 100%.
  const limitPct = Math.max(100, previousVolume.volumePct);
  const values = { limit: (limitPct / 100).toFixed(2), volume: formatVolumeArgument(request) };
  await runCheckedCommand(host, 'setVolume', { values, requester });
  const expectedPct = Math.min(limitPct, computeRequestedPct(previousVolume, request));
  const volume = await waitForVolume(
    host,
    `expectedPct=${expectedPct}`,
    ({ volumePct }) =>
      volumePct !== previousVolume.volumePct ||
      Math.abs(volumePct - expectedPct) <= MAX_ROUNDING_PCT,
  );
  const isStepUp = 'stepPct' in request && request.stepPct > 0;
  return volume.isMuted && isStepUp ? setMute(host, false, requester) : volume;
}

/** A relative output has only a mute key, so it toggles for either value of `isMuted`. */
export async function setMute(
  host: LinuxHost,
  isMuted: boolean,
  requester: Requester,
): Promise<BoxVolume> {
  const sinkName = await findRelativeSinkName(host);
  if (sinkName !== null) {
    await sendVolumeMessage(host, { sinkName, message: 'mute-toggle' }, requester);
    return { ...(await readActiveVolume(host)), isRelative: true };
  }
  await runCheckedCommand(host, 'setMute', { values: { isMuted: isMuted ? '1' : '0' }, requester });
  return waitForVolume(host, `isMuted=${isMuted}`, (volume) => volume.isMuted === isMuted);
}

/** Waits for `hasEffect`, because wpctl also exits with 0 when the output ignores a change. */
async function waitForVolume(
  host: LinuxHost,
  changeDescription: string,
  hasEffect: (volume: BoxVolume) => boolean,
): Promise<BoxVolume> {
  async function readChangedVolume() {
    const volume = await readActiveVolume(host);
    return hasEffect(volume) ? volume : null;
  }

  const changedVolume = await pollUntil(readChangedVolume, { timeoutMs: CHANGE_TIMEOUT_MS });
  if (changedVolume) return changedVolume;
  throw new ApiError('command_failed', `Audio output ignored wpctl: ${changeDescription}`);
}

function computeRequestedPct({ volumePct }: BoxVolume, request: VolumeRequest): number {
  return 'volumePct' in request ? request.volumePct : Math.max(0, volumePct + request.stepPct);
}

/** Sends one key press for a step of any size: the TV or receiver defines the increment. */
async function stepRelativeVolume(
  host: LinuxHost,
  sinkName: string,
  request: VolumeRequest,
  requester: Requester,
): Promise<void> {
  if ('volumePct' in request) {
    throw new ApiError(
      'unsupported',
      `The output takes stepPct, not volumePct: sinkName=${sinkName}`,
    );
  }
  if (request.stepPct === 0) return;
  const message = request.stepPct > 0 ? 'volume-up' : 'volume-down';
  await sendVolumeMessage(host, { sinkName, message }, requester);
}

function formatVolumeArgument(request: VolumeRequest): string {
  if ('volumePct' in request) return `${request.volumePct}%`;
  return `${Math.abs(request.stepPct)}%${request.stepPct < 0 ? '-' : '+'}`;
}

/** Resolves to null while no output is active; wpctl's exit code for that varies by version. */
async function readMixerVolume(host: LinuxHost): Promise<BoxVolume | null> {
  const { stdout } = await runCommand(host, 'readVolume');
  const level = /^Volume: (\d+\.\d+)/.exec(stdout)?.[1];
  if (level === undefined) return null;
  return { volumePct: Math.round(Number(level) * 100), isMuted: stdout.includes('[MUTED]') };
}

async function readActiveVolume(host: LinuxHost): Promise<BoxVolume> {
  const volume = await readMixerVolume(host);
  if (volume) return volume;
  throw new ApiError('command_failed', 'wpctl reported no volume: sink=@DEFAULT_AUDIO_SINK@');
}
