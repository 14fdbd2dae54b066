import { iterateVdfEntries } from './vdfEntries';

/** A node of Valve's key-value format. Numbers stay decimal strings, since some have 64 bits. */
export interface VdfObject {
  [key: string]: string | VdfObject;
}

/** Returns the object below the root key, without empty objects. Throws on malformed input. */
export function parseTextVdf(bytes: Buffer): VdfObject {
  const root = createVdfObject();
  for (const { keyPath, key, value } of iterateVdfEntries(bytes)) {
    let parent = root;
    for (const objectKey of keyPath.slice(1)) parent = ensureVdfObject(parent, objectKey);
    parent[key] = value;
  }
  return root;
}

/** Returns an empty object when `key` is missing or holds a string. */
export function getVdfObject(parent: VdfObject, key: string): VdfObject {
  const value = getVdfValue(parent, key);
  return typeof value === 'object' ? value : {};
}

/** Returns an empty string when `key` is missing or holds an object. */
export function getVdfString(parent: VdfObject, key: string): string {
  const value = getVdfValue(parent, key);
  return typeof value === 'string' ? value : '';
}

/** Returns 0 when `key` is missing or holds no unsigned integer. */
export function getVdfInteger(parent: VdfObject, key: string): number {
  const value = Number(getVdfString(parent, key));
  return Number.isSafeInteger(value) && value > 0 ? value : 0;
}

/** Parses an app id or a Unix time, which Steam stores in 32 bits. Returns 0 for any other text. */
export function parseUint32(text: string): number {
  const value = Number(text);
  return value >>> 0 === value ? value : 0;
}

/** Lists the keys that are indexes or ids; Steam keeps its settings beside them. */
export function listNumericKeys(parent: VdfObject): string[] {
  return Object.keys(parent).filter((key) => /^\d+$/.test(key));
}

// The case of a key differs between Steam versions.
function getVdfValue(parent: VdfObject, key: string): string | VdfObject | undefined {
  if (Object.hasOwn(parent, key)) return parent[key];
  const lowercaseKey = key.toLowerCase();
  const actualKey = Object.keys(parent).find(
    (name) => name.length === key.length && name.toLowerCase() === lowercaseKey,
  );
  return actualKey === undefined ? undefined : parent[actualKey];
}

function ensureVdfObject(parent: VdfObject, key: string): VdfObject {
  const value = parent[key];
  const child = typeof value === 'object' ? value : createVdfObject();
  parent[key] = child;
  return child;
}

// Without a prototype, `__proto__` is an ordinary key.
function createVdfObject(): VdfObject {
  return Object.create(null) as VdfObject;
}
