export const SHORTCUT_APP_ID_BIT = 0x80000000;

const APP_ID_BITS = 32n;
const SHORTCUT_GAME_TYPE = 0x02000000n;

/** The id that `steam://rungameid` takes. For a shortcut it has 64 bits, with `appId` on top. */
export function formatGameId(appId: number): string {
  if (appId < SHORTCUT_APP_ID_BIT) return String(appId);
  return String((BigInt(appId) << APP_ID_BITS) | SHORTCUT_GAME_TYPE);
}

/** Returns the app id for the decimal digits of an app id or a 64-bit game id. */
export function parseGameId(digits: string): number {
  const upperBits = BigInt(digits) >> APP_ID_BITS;
  return Number(upperBits > 0n ? upperBits : digits);
}
