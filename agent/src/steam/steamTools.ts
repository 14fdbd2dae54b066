/**
 * Tools known by id. It covers those without a `toolmanifest.vdf`, and a Remote Play host's, whose
 * files the box cannot see.
 */
export const TOOL_APP_IDS: ReadonlySet<number> = new Set([
  228980, // Steamworks Common Redistributables
  1070560, // Steam Linux Runtime 1.0
  1161040, // Proton BattlEye Runtime
  1391110, // Steam Linux Runtime 2.0
  1493710, // Proton Experimental
  1628350, // Steam Linux Runtime 3.0
  1826330, // Proton EasyAntiCheat Runtime
  2180100, // Proton Hotfix
]);
