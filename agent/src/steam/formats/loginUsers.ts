import { getVdfInteger, getVdfObject, listNumericKeys, parseTextVdf } from './vdf';

const ACCOUNT_ID_BITS = 32;

/** Parses `config/loginusers.vdf` into the `userdata` name of the account that signed in last. */
export function parseActiveAccountId(bytes: Buffer): string | null {
  const users = parseTextVdf(bytes);
  const getField = (steamId: string, key: string) =>
    getVdfInteger(getVdfObject(users, steamId), key);
  const [steamId] = listNumericKeys(users).sort(
    (first, second) =>
      getField(second, 'MostRecent') - getField(first, 'MostRecent') ||
      getField(second, 'Timestamp') - getField(first, 'Timestamp'),
  );
  return steamId ? String(BigInt.asUintN(ACCOUNT_ID_BITS, BigInt(steamId))) : null;
}
