import type { TvKey } from './tv.types';
import { createUnsupportedError } from './tvError';

/** A protocol's code for each key that it has. */
export type TvKeyMap<Code> = Partial<Record<TvKey, Code>>;

export function listMappedKeys(keyMap: TvKeyMap<unknown>): TvKey[] {
  return Object.keys(keyMap) as TvKey[];
}

export function getKeyCode<Code>(keyMap: TvKeyMap<Code>, key: TvKey): Code {
  const code = keyMap[key];
  if (code === undefined) throw createUnsupportedError(`pressKey(${key})`);
  return code;
}
