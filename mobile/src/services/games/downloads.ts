import type { Download } from '@armrest/shared';
import { t } from 'i18next';
import { BYTES_PER_GB, formatGigabytes, roundToTenth } from '../../utils/formatSize';
import { formatElapsedTime } from '../../utils/formatTime';

const BYTES_PER_MB = 1e6;
const STATE_PRIORITIES = { downloading: 0, paused: 1, queued: 2 };

export function sortDownloads(downloads: readonly Download[]): Download[] {
  return [...downloads].sort(
    (first, second) => STATE_PRIORITIES[first.state] - STATE_PRIORITIES[second.state],
  );
}

/** `12.4 of 31 GB` while Steam transfers, and the state otherwise. */
export function describeDownload({ state, downloadedBytes, totalBytes }: Download): string {
  if (state !== 'downloading') return t(`games.downloads.${state}`);
  if (totalBytes === 0) return t('games.downloads.starting');
  if (totalBytes < BYTES_PER_GB) {
    return t('games.downloads.megabytes', {
      downloaded: Math.round(downloadedBytes / BYTES_PER_MB),
      total: Math.ceil(totalBytes / BYTES_PER_MB),
    });
  }
  const downloadedGb = downloadedBytes / BYTES_PER_GB;
  return t('games.downloads.gigabytes', {
    downloaded: downloadedGb < 1 ? formatGigabytes(downloadedGb) : roundToTenth(downloadedGb),
    total: roundToTenth(totalBytes / BYTES_PER_GB),
  });
}

/** `12 MB/s`, or undefined while the speed is unknown. */
export function describeDownloadSpeed({ bytesPerSecond }: Download): string | undefined {
  if (bytesPerSecond === undefined) return undefined;
  const megabytes = bytesPerSecond / BYTES_PER_MB;
  if (megabytes < 1)
    return t('games.downloads.kilobytesPerSecond', { value: Math.ceil(megabytes * 1000) });
  const value = megabytes < 10 ? roundToTenth(megabytes) : Math.round(megabytes);
  return t('games.downloads.megabytesPerSecond', { value });
}

/** `about 25 min left`, or undefined while the speed is unknown. */
export function describeRemainingTime({ remainingS }: Download): string | undefined {
  if (remainingS === undefined) return undefined;
  if (remainingS < 60) return t('games.downloads.almostDone');
  return t('games.downloads.remainingTime', { duration: formatElapsedTime(remainingS) });
}
