import { sortByName } from './gameOrder';

test('sorts names by their letters and numbers, regardless of their case and accents', () => {
  const games = ['Rally 10', 'Frostline', 'Rally 2', 'Étoile', 'amber'].map((name) => ({ name }));

  const names = sortByName(games).map(({ name }) => name);

  expect(names).toEqual(['amber', 'Étoile', 'Frostline', 'Rally 2', 'Rally 10']);
});
