import type { Download } from '@armrest/shared';
import type { SavedSleepTimer } from '../../telemetry/sleepTimerFile';

/** Steam can take some seconds to start the next download of its queue. */
export const FINISHED_DOWNLOAD_DELAY_S = 60;
// Leaves time to start another game after quitting one.
const ENDED_PROGRAM_DELAY_S = 5 * 60;
const PAUSED_DOWNLOAD_TIMEOUT_S = 10 * 60;
// Steam reports no progress while it patches or verifies a large game.
const STALLED_DOWNLOAD_TIMEOUT_S = 30 * 60;

interface BoxActivity {
  uptimeS: number;
  isProgramRunning: boolean;
  downloads: Download[];
  /** As of the previous check. */
  previousDownloads: Download[];
}

function isAdvancing(download: Download, previousDownloads: Download[]): boolean {
  if (download.state !== 'downloading') return false;
  const previous = previousDownloads.find(({ appId }) => appId === download.appId);
  return (
    download.bytesPerSecond !== undefined || download.downloadedBytes !== previous?.downloadedBytes
  );
}

/** Moves the deadline of a timer that waits for downloads. */
export function applyBoxActivity(timer: SavedSleepTimer, activity: BoxActivity): SavedSleepTimer {
  const { uptimeS, isProgramRunning, downloads, previousDownloads } = activity;
  if (isProgramRunning) {
    const dueUptimeS = uptimeS + ENDED_PROGRAM_DELAY_S;
    return { ...timer, state: 'playing', activityUptimeS: uptimeS, dueUptimeS };
  }
  // The timeout of a stalled download no longer applies once it continues or finishes.
  const wasStalled = timer.state === 'download_stalled';
  const minDueUptimeS = wasStalled ? uptimeS + FINISHED_DOWNLOAD_DELAY_S : timer.dueUptimeS;
  if (downloads.length === 0)
    return { ...timer, state: 'counting_down', dueUptimeS: minDueUptimeS };

  if (downloads.some((download) => isAdvancing(download, previousDownloads))) {
    const dueUptimeS = Math.max(minDueUptimeS, uptimeS + FINISHED_DOWNLOAD_DELAY_S);
    return { ...timer, state: 'downloading', activityUptimeS: uptimeS, dueUptimeS };
  }
  // A queued download can be waiting for a transfer that is not listed, such as Proton's.
  const states = downloads.map(({ state }) => state);
  const isPaused = states.includes('paused') && !states.includes('downloading');
  const timeoutS = isPaused ? PAUSED_DOWNLOAD_TIMEOUT_S : STALLED_DOWNLOAD_TIMEOUT_S;
  return { ...timer, state: 'download_stalled', dueUptimeS: timer.activityUptimeS + timeoutS };
}
