import type { AgentContext } from '../agentContext';
import { runCheckedCommand } from '../commands/runCommand';
import { readFileStats, readHostFile } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { findCompositor } from '../session/displaySession';
import { SHORT_SESSION_DURATION_MS } from '../steam/stableSession';

// The session scripts append a line to their tracker file for each short run of Steam. SteamOS
// deletes its tracker at 3 lines, so a higher count would never be observed there.
const CRASH_LOOP_LINE_COUNT = 2;
// The kernel's boot time and systemd's timestamps are both truncated to whole seconds.
const START_TIME_RESOLUTION_MS = 1000;
const STEAMOS_TRACKER_PATH = '/tmp/steamos-short-session-tracker';
const BAZZITE_TRACKER_PATH = '/tmp/chimeraos-short-session-tracker';

/** Ignores the short sessions from before a manual restart of the display session. */
export async function hasRepeatedShortSessions(context: AgentContext): Promise<boolean> {
  const { host } = context;
  // On SteamOS gamescope outlives a crash of Steam, and only a restart replaces it.
  const steamOsExitTimeMs = await readLastRepeatedExitTimeMs(host, STEAMOS_TRACKER_PATH);
  const compositor = findCompositor(context);
  if (steamOsExitTimeMs !== null && compositor) {
    return steamOsExitTimeMs > compositor.startedAtMs + START_TIME_RESOLUTION_MS;
  }

  // On Bazzite each crash ends gamescope too, and the session's unit exits with 0.
  const bazziteExitTimeMs = await readLastRepeatedExitTimeMs(host, BAZZITE_TRACKER_PATH);
  if (bazziteExitTimeMs === null) return false;
  return bazziteExitTimeMs > (await readRestartTimeMs(host)) + START_TIME_RESOLUTION_MS;
}

/** Null unless the tracker at `path` records repeated exits of Steam, the last one recently. */
async function readLastRepeatedExitTimeMs(host: LinuxHost, path: string): Promise<number | null> {
  const [text, stats] = await Promise.all([readHostFile(host, path), readFileStats(host, path)]);
  if (text === null || stats === null) return null;
  const exitLines = text.split('\n').filter((line) => line !== '' && line !== 'gamescope failed');
  const isRecent = host.getTimeMs() - stats.mtimeMs < SHORT_SESSION_DURATION_MS;
  return isRecent && exitLines.length >= CRASH_LOOP_LINE_COUNT ? stats.mtimeMs : null;
}

/** 0 when systemd does not report a start of the display manager. */
async function readRestartTimeMs(host: LinuxHost): Promise<number> {
  const stdout = await runCheckedCommand(host, 'showDisplayManagerStartDate').catch(() => '');
  return Number(/^@(\d+)/.exec(stdout)?.[1] ?? 0) * 1000;
}
