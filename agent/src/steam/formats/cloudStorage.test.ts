import { parseHiddenAppIds } from './cloudStorage';

const HIDDEN_KEY = 'user-collections.hidden';

test.each([
  ['added ids', [[HIDDEN_KEY, { value: '{"added":[10,2147483649]}' }]], [10, 2147483649]],
  ['an id that was removed', [[HIDDEN_KEY, { value: '{"added":[10,20],"removed":[10]}' }]], [20]],
  ['a deleted collection', [[HIDDEN_KEY, { is_deleted: true }]], []],
  ['only other entries', [['user-collections.favorite', { value: '{"added":[10]}' }]], []],
])('parses a file with %s', (_description, entries, expectedAppIds) => {
  expect(parseHiddenAppIds(Buffer.from(JSON.stringify(entries)))).toEqual(expectedAppIds);
});
