import { setImmediate } from 'node:timers/promises';
import { parseUint32 } from './vdf';
import { iterateVdfEntries } from './vdfEntries';

const APP_KEY_PATH_PATTERN = /^UserLocalConfigStore\/Software\/Valve\/Steam\/apps\/(\d+)$/i;
// The file can have several megabytes, so parsing yields to the event loop between batches.
const ENTRIES_PER_BATCH = 1000;

/** Parses `userdata/<account>/config/localconfig.vdf` into the Unix time of last play by app id. */
export async function parseLastPlayedTimes(bytes: Buffer): Promise<Map<number, number>> {
  const lastPlayedTimes = new Map<number, number>();
  let entryCount = 0;
  for (const { keyPath, key, value } of iterateVdfEntries(bytes)) {
    if (key.toLowerCase() === 'lastplayed') {
      const appId = APP_KEY_PATH_PATTERN.exec(keyPath.join('/'))?.[1];
      if (appId) lastPlayedTimes.set(Number(appId), parseUint32(value));
    }
    entryCount += 1;
    if (entryCount % ENTRIES_PER_BATCH === 0) await setImmediate();
  }
  return lastPlayedTimes;
}
