export const SHORTCUT_APP_ID_BIT = 0x80000000;

const MAX_APP_ID = 0xffffffff;
const APP_ID_BITS = 32n;
const SHORTCUT_GAME_TYPE = 0x02000000n;

/** The id that `steam://rungameid` takes. A shortcut's has `appId` in its upper 32 bits. */
export function formatGameId(appId: number): string {
  if (appId < SHORTCUT_APP_ID_BIT) return String(appId);
  return String((BigInt(appId) << APP_ID_BITS) | SHORTCUT_GAME_TYPE);
}

/** Returns the app id for the decimal digits of an app id or a 64-bit game id. */
export function parseGameId(digits: string): number {
  const value = Number(digits);
  return value <= MAX_APP_ID ? value : Number(BigInt(digits) >> APP_ID_BITS);
}
