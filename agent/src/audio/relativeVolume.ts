import { runCheckedCommand } from '../commands/runCommand';
import { isProgramInstalled } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import type { Requester } from '../http/http.types';

// Valve's PipeWire adds these properties in its PulseAudio server, so pw-dump does not show them.
const STEP_SUPPORT_PATTERN = /^\s*device\.volume\.write-volume-updown = "true"$/m;
const LEVEL_SUPPORT_PATTERN = /^\s*device\.volume\.write-volume-value = "true"$/m;

/**
 * Resolves to the active sink's name when it takes only steps, and otherwise to null. A Steam
 * Machine's HDMI sink sends them over CEC, and ignores a level or mute state that wpctl sets.
 */
export async function findRelativeSinkName(host: LinuxHost): Promise<string | null> {
  if (!isProgramInstalled(host, 'pactl')) return null;
  // wpctl still works while the PulseAudio server is down.
  const stdout = await runCheckedCommand(host, 'listPulseSinks').catch(() => '');
  const sinkNames = stdout
    .split(/^Sink #/m)
    .filter((block) => STEP_SUPPORT_PATTERN.test(block) && !LEVEL_SUPPORT_PATTERN.test(block))
    .map((block) => /^\tName: (.+)$/m.exec(block)?.[1]);
  if (sinkNames.length === 0) return null;

  const defaultSinkName = (await runCheckedCommand(host, 'readDefaultPulseSink')).trim();
  return sinkNames.includes(defaultSinkName) ? defaultSinkName : null;
}

export async function sendVolumeMessage(
  host: LinuxHost,
  values: { sinkName: string; message: 'volume-up' | 'volume-down' | 'mute-toggle' },
  requester: Requester,
): Promise<void> {
  await runCheckedCommand(host, 'sendVolumeMessage', { values, requester });
}
