import type { Download } from '@armrest/shared';
import { extrapolateTransfer, type Transfer } from './formats/contentLog';

/**
 * Adds the speed and the remaining time to `download`. Steam can leave a manifest unchanged for a
 * whole download, so the progress is also estimated from the logged rates.
 */
export function estimateProgress(
  download: Download,
  loggedTransfer: Transfer,
  timeMs: number,
): Download {
  const transfer = extrapolateTransfer(loggedTransfer, timeMs);
  const { bytesPerSecond } = transfer;
  const totalBytes = download.totalBytes || transfer.totalBytes;
  const estimatedBytes = Math.max(download.downloadedBytes, transfer.downloadedBytes);
  const downloadedBytes = Math.min(estimatedBytes, totalBytes);
  if (bytesPerSecond === 0 || totalBytes === 0) return { ...download, downloadedBytes, totalBytes };

  const remainingS = Math.ceil((totalBytes - downloadedBytes) / bytesPerSecond);
  return { ...download, downloadedBytes, totalBytes, bytesPerSecond, remainingS };
}
