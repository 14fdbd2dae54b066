import { sortByLeastRecent, sortByName } from './gameOrder';

test('sorts names by their letters and numbers, regardless of their case and accents', () => {
  const games = ['Rally 10', 'Frostline', 'Rally 2', 'Étoile', 'amber'].map((name) => ({ name }));

  const names = sortByName(games).map(({ name }) => name);

  expect(names).toEqual(['amber', 'Étoile', 'Frostline', 'Rally 2', 'Rally 10']);
});

test('sorts a game that was never played before the least recent one', () => {
  const times = ['2027-01-01T00:00:00Z', null, '2025-01-01T00:00:00Z'];

  const games = sortByLeastRecent(times.map((lastPlayedAt, appId) => ({ appId, lastPlayedAt })));

  expect(games.map(({ appId }) => appId)).toEqual([1, 2, 0]);
});
