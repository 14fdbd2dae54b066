import type { AppInfo } from './formats/appInfo';

// A playtest has the type `beta`. Emulators and media players on Steam have `application`.
const PLAYABLE_APP_TYPES = ['game', 'demo', 'beta', 'mod', 'application'];

/** These tools are recognized even when Steam's app info is missing or unreadable. */
export const TOOL_APP_IDS: ReadonlySet<number> = new Set([
  228980, // Steamworks Common Redistributables
  250820, // SteamVR
  1070560, // Steam Linux Runtime 1.0
  1161040, // Proton BattlEye Runtime
  1391110, // Steam Linux Runtime 2.0
  1493710, // Proton Experimental
  1628350, // Steam Linux Runtime 3.0
  1826330, // Proton EasyAntiCheat Runtime
  2180100, // Proton Hotfix
]);

/** An app of an unknown type counts as playable, so that missing app info hides no game. */
export function isPlayableApp(appId: number, appInfo: AppInfo | undefined): boolean {
  if (TOOL_APP_IDS.has(appId)) return false;
  return !appInfo?.type || PLAYABLE_APP_TYPES.includes(appInfo.type);
}
