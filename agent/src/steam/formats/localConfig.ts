import { setImmediate } from 'node:timers/promises';
import { parseUint32 } from './vdf';

const QUOTED_STRING = String.raw`"([^"\\]*(?:\\.[^"\\]*)*)"`;
/** Matches `"key" "value"`, `"key" {` or `}`. */
const ENTRY_PATTERN = new RegExp(String.raw`${QUOTED_STRING}\s*(?:${QUOTED_STRING}|\{)|\}`, 'gs');
const APP_KEY_PATH_PATTERN = /^UserLocalConfigStore\/Software\/Valve\/Steam\/apps\/(\d+)$/i;
const ENTRIES_PER_BATCH = 250;

/**
 * Extracts the Unix time of last play by app id from `userdata/<account>/config/localconfig.vdf`.
 * The file reaches megabytes and `parseTextVdf` would block the event loop for about 40 ms per
 * megabyte, so this walks the entries in batches and builds no tree.
 */
export async function parseLastPlayedTimes(bytes: Buffer): Promise<Map<number, number>> {
  const lastPlayedTimes = new Map<number, number>();
  const keyPath: string[] = [];
  let entryCount = 0;
  for (const [, key, value] of bytes.toString().matchAll(ENTRY_PATTERN)) {
    if (key === undefined) {
      keyPath.pop();
    } else if (value === undefined) {
      keyPath.push(key);
    } else if (key.toLowerCase() === 'lastplayed') {
      const appId = APP_KEY_PATH_PATTERN.exec(keyPath.join('/'))?.[1];
      if (appId) lastPlayedTimes.set(Number(appId), parseUint32(value));
    }
    entryCount += 1;
    if (entryCount % ENTRIES_PER_BATCH === 0) await setImmediate();
  }
  return lastPlayedTimes;
}
