import type { Download } from '@armrest/shared';

const START_MARKER = ' update started : download ';
const START_PATTERN = /^\[([\d: -]{19})\] AppID (\d+) update started : download (\d+)\/(\d+)/;
// Steam logs the second form while it adds connections, which is up to a minute before the first.
const RATE_PATTERN =
  /^\[([\d: -]{19})\] (?:Current download rate:|Increasing target number .*, now) ([\d.]+)/gm;
// Steam logs `Client version` when it starts.
const STATE_PATTERN =
  /\] (?:AppID (\d+) (?:\w+ )?update ((?:started|changed|canceled) : .*)|Client version:)/g;
const BYTES_PER_MEGABIT = 125_000;
// Steam logs the rate about once a minute, so a longer gap is a stall or a sleep.
const MAX_RATE_AGE_MS = 150_000;

/** The running transfer as of `updatedAtMs`. */
export interface Transfer {
  appId: number;
  /** False for the shader cache and for Workshop items, which Steam logs under the game's id. */
  isGameContent: boolean;
  downloadedBytes: number;
  totalBytes: number;
  /** 0 until Steam has logged a rate. */
  bytesPerSecond: number;
  updatedAtMs: number;
}

/** The events since the last transfer started. Steam runs one transfer at a time. */
export interface ContentLog {
  statesByAppId: ReadonlyMap<number, Download['state']>;
  /** Null when that transfer has ended. */
  transfer: Transfer | null;
}

/** Parses `logs/content_log.txt`. Returns null when it has no transfer, as after a rotation. */
export function parseContentLog(bytes: Buffer): ContentLog | null {
  const markerOffset = bytes.lastIndexOf(START_MARKER);
  if (markerOffset === -1) return null;

  // The log can have several megabytes, so only the last transfer's lines are decoded.
  const text = bytes.toString('latin1', bytes.lastIndexOf('[', markerOffset));
  return { statesByAppId: parseStates(text), transfer: parseTransfer(text) };
}

function parseStates(text: string): ContentLog['statesByAppId'] {
  const states = new Map<number, Download['state']>();
  for (const [, appIdText, event] of text.matchAll(STATE_PATTERN)) {
    const appId = Number(appIdText);
    if (event === undefined) states.clear();
    else if (isRunningEvent(event)) states.set(appId, 'downloading');
    else if (event.startsWith('canceled : Disabled')) states.set(appId, 'paused');
    else if (states.get(appId) !== 'paused') states.set(appId, 'queued');
  }
  return states;
}

function isRunningEvent(event: string): boolean {
  return /^(started|changed : Running)/.test(event) && !event.includes('Stopping');
}

function parseTransfer(text: string): Transfer | null {
  const [, startTimestamp, appId, downloadedBytes, totalBytes] = START_PATTERN.exec(text) ?? [];
  if (!startTimestamp || !appId) return null;
  if (new RegExp(`AppID ${appId} (\\w+ )?update changed : None`).test(text)) return null;

  let transfer: Transfer = {
    appId: Number(appId),
    isGameContent: !new RegExp(`AppID ${appId} (Shader|Workshop) update changed`).test(text),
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
