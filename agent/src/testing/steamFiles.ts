/** A number is written as a 32-bit integer in the binary format. */
export interface VdfTree {
  [key: string]: string | number | VdfTree;
}

const APP_INFO_MAGIC = { 28: 0x07564428, 29: 0x07564429 };
const APP_INFO_METADATA_BYTES = 60;
const SHARD_MAGIC = 0x0756442a;
const SHARD_COUNT = 256;
const SHA1_BYTES = 20;

export interface AppInfoFields {
  appId: number;
  name: string;
  type?: string;
}

/** Writes `tree` as Steam writes its text files. */
export function formatTextVdf(tree: VdfTree, indent = ''): string {
  const quoteText = (text: string | number) => `"${String(text).replace(/["\\]/g, '\\$&')}"`;
  return Object.entries(tree)
    .map(([key, value]) =>
      typeof value === 'object'
        ? `${indent}${quoteText(key)}\n${indent}{\n${formatTextVdf(value, `${indent}\t`)}${indent}}\n`
        : `${indent}${quoteText(key)}\t\t${quoteText(value)}\n`,
    )
    .join('');
}

/** With `keyTable`, writes each key as an index and appends new keys to the table. */
export function encodeBinaryVdf(tree: VdfTree, keyTable?: string[]): Buffer {
  const encodeKey = (key: string) => {
    if (!keyTable) return encodeString(key);
    if (!keyTable.includes(key)) keyTable.push(key);
    return encodeUint32(keyTable.indexOf(key));
  };
  const chunks = Object.entries(tree).flatMap(([key, value]) => {
    if (typeof value === 'string') return [Buffer.of(1), encodeKey(key), encodeString(value)];
    if (typeof value === 'number') return [Buffer.of(2), encodeKey(key), encodeUint32(value)];
    return [Buffer.of(0), encodeKey(key), encodeBinaryVdf(value, keyTable)];
  });
  return Buffer.concat([...chunks, Buffer.of(8)]);
}

/** An installed game's manifest, unless `fields` says otherwise. */
export function formatAppManifest(appId: number, name: string, fields: VdfTree = {}): string {
  return formatTextVdf({
    AppState: { appid: appId, universe: 1, name, StateFlags: 4, installdir: name, ...fields },
  });
}

export function formatLibraryFolders(directories: string[]): string {
  const entries = directories.map((path) => ({ path, label: '', apps: {} }));
  return formatTextVdf({ libraryfolders: indexEntries(entries) });
}

/** `apps` holds each app's settings by app id. */
export function formatLocalConfig(apps: VdfTree): string {
  return formatTextVdf({ UserLocalConfigStore: { Software: { Valve: { Steam: { apps } } } } });
}

export function encodeShortcuts(shortcuts: VdfTree[]): Buffer {
  return encodeBinaryVdf({ shortcuts: indexEntries(shortcuts) });
}

export function formatRemoteClients(
  clients: readonly { id: string; name: string; appIds: number[] }[],
): string {
  const entries = clients.map(({ id, name, appIds }): [string, VdfTree] => [
    id,
    { hostname: name, lastupdated: 1_790_000_000, apps: indexEntries(appIds) },
  ]);
  return formatTextVdf({ RemoteClientCache: Object.fromEntries(entries) });
}

export function formatLogLine(message: string, timeMs: number): string {
  const localTimeMs = timeMs - new Date(timeMs).getTimezoneOffset() * 60_000;
  const timestamp = new Date(localTimeMs).toISOString().slice(0, 19).replace('T', ' ');
  return `[${timestamp}] ${message}\n`;
}

export function formatConnectionLogLine(
  client: { id: string; name: string },
  isConnected: boolean,
  timeMs: number,
): string {
  const event = isConnected ? 'connected via direct connection' : 'disconnected: ping timeout';
  return formatLogLine(`Client ${client.id} (${client.name}) ${event}`, timeMs);
}

export function encodeAppInfo(apps: readonly AppInfoFields[], version: 28 | 29 = 29): Buffer {
  const keyTable: string[] | undefined = version === 29 ? [] : undefined;
  const entries = apps.flatMap((app) => {
    const body = Buffer.concat([Buffer.alloc(APP_INFO_METADATA_BYTES), encodeApp(app, keyTable)]);
    return [encodeUint32(app.appId), encodeUint32(body.length), body];
  });
  const header = Buffer.concat([encodeUint32(APP_INFO_MAGIC[version]), encodeUint32(1)]);
  const entryList = Buffer.concat([...entries, encodeUint32(0)]);
  if (!keyTable) return Buffer.concat([header, entryList]);

  const keyTableOffset = Buffer.alloc(8);
  keyTableOffset.writeUInt32LE(header.length + keyTableOffset.length + entryList.length);
  const keys = [encodeUint32(keyTable.length), ...keyTable.map(encodeString)];
  return Buffer.concat([header, keyTableOffset, entryList, ...keys]);
}

export function encodeAppInfoShard(apps: readonly AppInfoFields[], shardIndex = 0): Buffer {
  const keyTable: string[] = [];
  const records: Buffer[] = [];
  const entries: Buffer[] = [];
  let dataBytes = 0;
  for (const app of apps) {
    const entry = Buffer.concat([Buffer.alloc(SHA1_BYTES), encodeApp(app, keyTable)]);
    // Steam's metadata has 64, 66 or 68 bytes, so a reader cannot assume a fixed record size.
    const metadata = Buffer.alloc(64 + 2 * (app.appId % 3));
    const fields = [app.appId, dataBytes, entry.length, metadata.length];
    records.push(...fields.map(encodeUint32), metadata);
    entries.push(entry);
    dataBytes += entry.length;
  }
  const index = Buffer.concat(records);
  const keys = Buffer.concat(keyTable.map(encodeString));
  const sizes = [apps.length, index.length, keyTable.length, keys.length, dataBytes];
  const checksums = [0, 0];
  const header = [SHARD_MAGIC, 1, shardIndex, SHARD_COUNT, ...sizes, ...checksums];
  return Buffer.concat([...header.map(encodeUint32), index, keys, ...entries]);
}

/** Returns the non-empty shards of `appcache/appinfo/`, by path. */
export function buildAppInfoShards(
  rootDirectory: string,
  apps: readonly AppInfoFields[],
): Record<string, Buffer> {
  const shardIndexes = apps.map(({ appId }) => computeShardIndex(appId));
  const files = [...new Set(shardIndexes)].map((shardIndex): [string, Buffer] => {
    const name = `appinfo_${shardIndex.toString(16).padStart(2, '0')}.vdf`;
    const shardApps = apps.filter((_app, appIndex) => shardIndexes[appIndex] === shardIndex);
    return [`${rootDirectory}/appcache/appinfo/${name}`, encodeAppInfoShard(shardApps, shardIndex)];
  });
  return Object.fromEntries(files);
}

/** Writes `cloud-storage-namespace-1.json`. `collections` holds the app ids by collection id. */
export function formatCloudStorage(collections: Record<string, number[]>): string {
  const entries = Object.entries(collections).map(([id, added]) => {
    const key = `user-collections.${id}`;
    const value = JSON.stringify({ id, added, removed: [] });
    return [key, { key, timestamp: 1_790_000_000, value, version: '1' }];
  });
  return JSON.stringify(entries);
}

/** Steam selects an app's shard with the 32-bit finalizer of MurmurHash3. */
function computeShardIndex(appId: number): number {
  const firstRound = Math.imul(appId ^ (appId >>> 16), 0x85ebca6b);
  const secondRound = Math.imul(firstRound ^ (firstRound >>> 13), 0xc2b2ae35);
  return (secondRound ^ (secondRound >>> 16)) & (SHARD_COUNT - 1);
}

function encodeApp({ appId, name, type = 'Game' }: AppInfoFields, keyTable?: string[]): Buffer {
  return encodeBinaryVdf({ appinfo: { appid: appId, common: { name, type } } }, keyTable);
}

function indexEntries(values: VdfTree[string][]): VdfTree {
  return Object.fromEntries(values.entries());
}

function encodeString(text: string): Buffer {
  return Buffer.from(`${text}\0`);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}
