import type { Download } from '@armrest/shared';
import { extrapolateTransfer, type ContentLog, type Transfer } from './formats/contentLog';

/**
 * Corrects the state and progress that `download` has from its manifest. A manifest has the same
 * flags whether its download runs, is paused or is queued, and can stay unchanged for a whole
 * transfer. `logs` has one entry for each Steam installation.
 */
export function applyContentLogs(download: Download, logs: ContentLog[], timeMs: number): Download {
  const { appId } = download;
  const log = logs.find(({ statesByAppId }) => statesByAppId.has(appId)) ?? logs[0];
  if (!log || download.state === 'paused') return download;

  const state = log.statesByAppId.get(appId) ?? 'queued';
  if (state !== 'downloading' || log.transfer?.appId !== appId) return { ...download, state };
  return estimateProgress({ ...download, state }, extrapolateTransfer(log.transfer, timeMs));
}

function estimateProgress(download: Download, transfer: Transfer): Download {
  const { bytesPerSecond, isGameContent } = transfer;
  if (!isGameContent) return bytesPerSecond === 0 ? download : { ...download, bytesPerSecond };

  const totalBytes = download.totalBytes || transfer.totalBytes;
  const estimatedBytes = Math.max(download.downloadedBytes, transfer.downloadedBytes);
  const downloadedBytes = Math.min(estimatedBytes, totalBytes);
  if (bytesPerSecond === 0 || totalBytes === 0) return { ...download, downloadedBytes, totalBytes };

  const remainingS = Math.ceil((totalBytes - downloadedBytes) / bytesPerSecond);
  return { ...download, downloadedBytes, totalBytes, bytesPerSecond, remainingS };
}
