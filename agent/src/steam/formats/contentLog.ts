const START_MARKER = ' update started : download ';
const START_PATTERN =
  /^\[([\d-]{10} [\d:]{8})\] AppID (\d+) update started : download (\d+)\/(\d+)/;
const RATE_PATTERN = /^\[([\d-]{10} [\d:]{8})\] Current download rate: (\d+(?:\.\d+)?) Mbps/gm;
const BYTES_PER_MEGABIT = 125_000;
// Steam logs the rate about once a minute, so a longer gap is a stall or a sleep.
const MAX_RATE_AGE_MS = 150_000;

/** The running download as of `updatedAtMs`. Steam runs one at a time. */
export interface Transfer {
  appId: number;
  downloadedBytes: number;
  totalBytes: number;
  /** 0 until Steam has logged a rate. */
  bytesPerSecond: number;
  updatedAtMs: number;
}

/** Parses `logs/content_log.txt`. Returns null when the last download has stopped. */
export function parseContentLog(bytes: Buffer): Transfer | null {
  const markerOffset = bytes.lastIndexOf(START_MARKER);
  if (markerOffset === -1) return null;

  // The log can have several megabytes, so only the last download's lines are decoded.
  const text = bytes.toString('latin1', bytes.lastIndexOf('\n', markerOffset) + 1);
  const [, startTimestamp, appId, downloadedBytes, totalBytes] = START_PATTERN.exec(text) ?? [];
  if (!startTimestamp || !appId || text.includes(`AppID ${appId} App update changed : None`)) {
    return null;
  }
  let transfer: Transfer = {
    appId: Number(appId),
    downloadedBytes: Number(downloadedBytes),
    totalBytes: Number(totalBytes),
    bytesPerSecond: 0,
    updatedAtMs: parseLogTimestamp(startTimestamp),
  };
  for (const [, timestamp = '', megabitsPerSecond] of text.matchAll(RATE_PATTERN)) {
    const bytesPerSecond = Math.round(Number(megabitsPerSecond) * BYTES_PER_MEGABIT);
    const timeMs = parseLogTimestamp(timestamp);
    transfer = { ...extrapolateTransfer({ ...transfer, bytesPerSecond }, timeMs), bytesPerSecond };
  }
  return transfer;
}

/** Continues `transfer` at its rate until `timeMs`. The rate drops to 0 after `MAX_RATE_AGE_MS`. */
export function extrapolateTransfer(transfer: Transfer, timeMs: number): Transfer {
  const ageMs = Math.max(0, timeMs - transfer.updatedAtMs);
  const addedBytes = (transfer.bytesPerSecond * Math.min(ageMs, MAX_RATE_AGE_MS)) / 1000;
  return {
    ...transfer,
    downloadedBytes: transfer.downloadedBytes + Math.round(addedBytes),
    bytesPerSecond: ageMs > MAX_RATE_AGE_MS ? 0 : transfer.bytesPerSecond,
    updatedAtMs: timeMs,
  };
}

/** Steam's logs use local time, as in `2027-01-09 21:14:00`. */
export function parseLogTimestamp(timestamp: string): number {
  return Date.parse(timestamp.replace(' ', 'T'));
}
