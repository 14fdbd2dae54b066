import fc from 'fast-check';
import { formatTextVdf } from '../../testing/steamFiles';
import { parseActiveAccountId } from './loginUsers';

const FIRST_STEAM_ID = 76_561_197_960_265_728n;

test.each(['MostRecent', 'Timestamp'])('finds any account by its %s', (key) => {
  const accountIdsArbitrary = fc.uniqueArray(fc.nat(2 ** 32 - 1), { minLength: 1 });
  const property = fc.property(accountIdsArbitrary, fc.nat(), (accountIds, index) => {
    const activeId = accountIds[index % accountIds.length];
    const users = accountIds.map((accountId) => [
      FIRST_STEAM_ID + BigInt(accountId),
      { [key]: Number(accountId === activeId) },
    ]);
    const text = formatTextVdf({ users: Object.fromEntries(users) });
    expect(parseActiveAccountId(Buffer.from(text))).toBe(String(activeId));
  });

  fc.assert(property, { seed: 8747 });
});
