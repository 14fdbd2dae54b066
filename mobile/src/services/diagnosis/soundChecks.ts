import { AUDIO_UNITS, type AudioOutput, type AudioState } from '@armrest/shared';
import type { AgentClient } from '../agent/agentClient.types';
import { hasErrorCode } from '../agent/agentError';
import { fetchAudioState } from '../agent/api/audio.api';
import { fetchTelemetry } from '../agent/api/telemetry.api';
import { canControlTv } from '../tv/tvStatus';
import { checkBox, checkBoxDetails, checkTvAccess } from './checks';
import type { CheckResult, Readings, SoundCheckId } from './diagnosis.types';
import { UNREADABLE } from './displayChecks';

interface SoundDetails {
  /** `not_responding`: the agent cannot connect to PipeWire. `unreadable`: the request failed. */
  audio: AudioState | 'not_installed' | 'not_responding' | 'unreadable';
  /** The first of `AUDIO_UNITS` that has failed or waits for an automatic restart. */
  failedUnit: string | undefined;
}

export async function fetchSoundDetails(client: AgentClient): Promise<SoundDetails> {
  const [audio, telemetry] = await Promise.all([
    fetchAudioState(client).catch((error: unknown) =>
      hasErrorCode(error, 'command_failed') ? ('not_responding' as const) : ('unreadable' as const),
    ),
    fetchTelemetry(client, AUDIO_UNITS).catch(() => null),
  ]);
  const failedService = telemetry?.services?.find(
    ({ activeState, subState }) => activeState === 'failed' || subState === 'auto-restart',
  );
  return { audio: audio ?? 'not_installed', failedUnit: failedService?.unit };
}

export function evaluateSoundChecks(
  readings: Readings<SoundDetails>,
): Record<SoundCheckId, CheckResult> {
  return {
    box: checkBox(readings),
    audioService: checkBoxDetails(readings, checkAudioService),
    audioOutput: checkAudioState(readings, checkOutput),
    boxVolume: checkAudioState(readings, checkBoxVolume),
    tvVolume: checkTvVolume(readings),
  };
}

export function listHdmiOutputs({ box }: Readings<SoundDetails>): AudioOutput[] {
  if (box.status !== 'online' || typeof box.audio === 'string') return [];
  return box.audio.outputs.filter(isHdmiOutput);
}

function isHdmiOutput({ kind }: AudioOutput): boolean {
  return kind === 'hdmi';
}

/** Most games play through pipewire-pulse, which can fail while PipeWire itself responds. */
function checkAudioService({ audio, failedUnit }: SoundDetails): CheckResult {
  if (audio === 'not_installed') return { status: 'unknown', reason: 'no_pipewire' };
  if (audio === 'not_responding' || failedUnit !== undefined) {
    return { status: 'failed', cause: 'audio_stopped', unit: failedUnit };
  }
  return audio === 'unreadable' ? UNREADABLE : { status: 'passed' };
}

function checkAudioState(
  readings: Readings<SoundDetails>,
  checkState: (audio: AudioState) => CheckResult,
): CheckResult {
  return checkBoxDetails(readings, ({ audio }) => {
    if (audio === 'not_installed') return { status: 'unknown', reason: 'no_pipewire' };
    if (audio === 'not_responding') return { status: 'unknown', reason: 'audio_stopped' };
    return audio === 'unreadable' ? UNREADABLE : checkState(audio);
  });
}

function checkOutput({ outputs }: AudioState): CheckResult {
  const hdmiOutputCount = outputs.filter(isHdmiOutput).length;
  if (hdmiOutputCount === 0) return { status: 'failed', cause: 'no_hdmi_output' };

  const activeOutput = outputs.find(({ isActive }) => isActive);
  const values = activeOutput ? { output: activeOutput.name } : { context: 'none' };
  if (activeOutput?.kind !== 'hdmi') return { status: 'failed', cause: 'wrong_output', values };
  // With a monitor beside the TV, the outputs do not identify which one is the TV.
  return hdmiOutputCount > 1
    ? { status: 'unknown', reason: 'several_hdmi_outputs', values }
    : { status: 'passed', values };
}

function checkBoxVolume({ volume }: AudioState): CheckResult {
  if (volume === null) return UNREADABLE;
  if (volume.isRelative) return { status: 'unknown', reason: 'relative_volume' };
  if (volume.isMuted) return { status: 'failed', cause: 'box_muted' };
  if (volume.volumePct === 0) return { status: 'failed', cause: 'box_volume_zero' };
  return { status: 'passed', values: { volume: volume.volumePct } };
}

function checkTvVolume(readings: Readings<SoundDetails>): CheckResult {
  const { volume, isMuted } = readings.tvState;
  const accessResult = checkTvAccess(readings);
  if (accessResult) return accessResult;
  if (!canControlTv(readings.tvState)) return { status: 'unknown', reason: 'tv_not_on' };
  if (isMuted) return { status: 'failed', cause: 'tv_muted' };
  if (volume === 0) return { status: 'failed', cause: 'tv_volume_zero' };
  if (isMuted === null || volume === null) return { status: 'unknown', reason: 'not_reported' };
  return { status: 'passed', values: { volume } };
}
