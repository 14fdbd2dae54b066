import { pollUntil, type AudioState } from '@armrest/shared';
import { runCheckedCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { parseAudioSinks, type AudioSink } from './parseAudioSinks';
import { readVolume } from './volume';

const OUTPUT_CHANGE_TIMEOUT_MS = 1500;

export async function readAudioState(host: LinuxHost): Promise<AudioState> {
  const [volume, sinks] = await Promise.all([readVolume(host), listSinks(host)]);
  return { volume, outputs: sinks.map(({ output }) => output) };
}

export async function selectAudioOutput(
  host: LinuxHost,
  outputId: string,
  requester: Requester,
): Promise<void> {
  const sink = (await listSinks(host)).find(({ output }) => output.id === outputId);
  if (!sink) throw new ApiError('not_found', `Unknown audio output: outputId=${outputId}`);

  const values = { nodeId: String(sink.nodeId) };
  await runCheckedCommand(host, 'selectAudioOutput', { values, requester });

  // wpctl only stores a preference. WirePlumber applies it later, and not to an unavailable output.
  const isOutputActive = async () =>
    (await listSinks(host)).some(({ output }) => output.id === outputId && output.isActive);
  if (await pollUntil(isOutputActive, { timeoutMs: OUTPUT_CHANGE_TIMEOUT_MS })) return;
  throw new ApiError('command_failed', `Audio output did not become active: outputId=${outputId}`);
}

async function listSinks(host: LinuxHost): Promise<AudioSink[]> {
  return parseAudioSinks(await runCheckedCommand(host, 'listAudioOutputs'));
}
