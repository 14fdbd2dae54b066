import { crc32 } from 'node:zlib';
import { SHORTCUT_APP_ID_BIT } from '../gameId';
import { parseBinaryVdf } from './binaryVdf';
import { getVdfInteger, getVdfObject, getVdfString, parseUint32, type VdfObject } from './vdf';

/** A non-Steam game. */
export interface Shortcut {
  appId: number;
  name: string;
  commandLine: string;
  isHidden: boolean;
  lastPlayedS: number;
}

/** Parses `userdata/<account>/config/shortcuts.vdf`. */
export function parseShortcuts(bytes: Buffer): Shortcut[] {
  const entries = getVdfObject(parseBinaryVdf(bytes), 'shortcuts');
  return Object.keys(entries)
    .map((key) => parseShortcut(getVdfObject(entries, key)))
    .filter(({ name }) => name !== '');
}

function parseShortcut(entry: VdfObject): Shortcut {
  const name = getVdfString(entry, 'AppName');
  const executable = getVdfString(entry, 'Exe');
  // Third-party tools omit the id, and Steam then derives it this way.
  const derivedAppId = (crc32(executable + name) | SHORTCUT_APP_ID_BIT) >>> 0;
  return {
    appId: parseUint32(getVdfString(entry, 'appid')) || derivedAppId,
    name: name.trim(),
    commandLine: `${executable} ${getVdfString(entry, 'LaunchOptions')}`.trim(),
    isHidden: getVdfInteger(entry, 'IsHidden') !== 0,
    lastPlayedS: parseUint32(getVdfString(entry, 'LastPlayTime')),
  };
}
