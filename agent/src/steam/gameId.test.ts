import fc from 'fast-check';
import { formatGameId, parseGameId } from './gameId';

test('reads back the game id of any app or shortcut', () => {
  const property = fc.property(fc.integer({ min: 1, max: 2 ** 32 - 1 }), (appId) => {
    expect(parseGameId(formatGameId(appId))).toBe(appId);
  });

  fc.assert(property, { seed: 8747 });
});
