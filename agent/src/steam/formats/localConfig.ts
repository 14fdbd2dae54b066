import { setImmediate } from 'node:timers/promises';
import { parseUint32 } from './vdf';
import { iterateVdfEntries } from './vdfEntries';

const APP_KEY_PATH_PATTERN = /^UserLocalConfigStore\/Software\/Valve\/Steam\/apps\/(\d+)$/i;
const RECORD_KEY_PATTERN = /^(LastPlayed|Playtime)$/i;
const SECONDS_PER_MINUTE = 60;
// The file can have several megabytes, so parsing yields to the event loop between batches.
const ENTRIES_PER_BATCH = 1000;

export interface PlayRecord {
  /** Unix time; 0 when never played. */
  lastPlayedS: number;
  playTimeS: number;
}

/** Parses `userdata/<account>/config/localconfig.vdf` into the play records by app id. */
export async function parsePlayRecords(bytes: Buffer): Promise<Map<number, PlayRecord>> {
  const records = new Map<number, PlayRecord>();
  let entryCount = 0;
  for (const { keyPath, key, value } of iterateVdfEntries(bytes)) {
    const appId = RECORD_KEY_PATTERN.test(key) && APP_KEY_PATH_PATTERN.exec(keyPath.join('/'))?.[1];
    if (appId) {
      const record = records.get(Number(appId)) ?? { lastPlayedS: 0, playTimeS: 0 };
      if (key.toLowerCase() === 'lastplayed') record.lastPlayedS = parseUint32(value);
      else record.playTimeS = parseUint32(value) * SECONDS_PER_MINUTE;
      records.set(Number(appId), record);
    }
    entryCount += 1;
    if (entryCount % ENTRIES_PER_BATCH === 0) await setImmediate();
  }
  return records;
}
