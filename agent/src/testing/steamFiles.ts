/** A number is written as a 32-bit integer in the binary format. */
export interface VdfTree {
  [key: string]: string | number | VdfTree;
}

const APP_INFO_MAGIC = { 28: 0x07564428, 29: 0x07564429 };
const APP_INFO_METADATA_BYTES = 60;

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

export function formatConnectionLogLine(
  client: { id: string; name: string },
  isConnected: boolean,
  timeMs: number,
): string {
  const localTimeMs = timeMs - new Date(timeMs).getTimezoneOffset() * 60_000;
  const timestamp = new Date(localTimeMs).toISOString().slice(0, 19).replace('T', ' ');
  const event = isConnected ? 'connected via direct connection' : 'disconnected: ping timeout';
  return `[${timestamp}] Client ${client.id} (${client.name}) ${event}\n`;
}

export function encodeAppInfo(
  apps: readonly { appId: number; name: string; type?: string }[],
  version: 28 | 29 = 29,
): Buffer {
  const keyTable: string[] | undefined = version === 29 ? [] : undefined;
  const entries = apps.flatMap(({ appId, name, type = 'Game' }) => {
    const tree = encodeBinaryVdf({ appinfo: { appid: appId, common: { name, type } } }, keyTable);
    const body = Buffer.concat([Buffer.alloc(APP_INFO_METADATA_BYTES), tree]);
    return [encodeUint32(appId), encodeUint32(body.length), body];
  });
  const header = Buffer.concat([encodeUint32(APP_INFO_MAGIC[version]), encodeUint32(1)]);
  const entryList = Buffer.concat([...entries, encodeUint32(0)]);
  if (!keyTable) return Buffer.concat([header, entryList]);

  const keyTableOffset = Buffer.alloc(8);
  keyTableOffset.writeUInt32LE(header.length + keyTableOffset.length + entryList.length);
  const keys = [encodeUint32(keyTable.length), ...keyTable.map(encodeString)];
  return Buffer.concat([header, keyTableOffset, entryList, ...keys]);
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
