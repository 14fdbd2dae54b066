import { createSearchFilter, normalizeSearchText } from './searchText';

test.each([
  ['case', 'EMBER Ridge', 'ember ridge'],
  ['precomposed accents', 'Café Étoile', 'cafe etoile'],
  ['combining accents', 'Cafe\u0301', 'cafe'],
  ['letters without a decomposition', 'Straße Øst Łódź', 'strasse ost lodz'],
  ['Turkish dotted and dotless I', 'İzmir Kapı', 'izmir kapi'],
  ['Greek final sigma', 'ΟΔΌΣ', 'οδοσ'],
  ['surrounding and repeated spaces', ' low \u00a0\t orbit\n', 'low orbit'],
  ['repeated spaces in ASCII text', '  low   orbit ', 'low orbit'],
  ['curly quotes', '“Baker’s”', '"baker\'s"'],
  ['trademark signs', 'Rally™ Cross ® 2', 'rally cross 2'],
  ['full-width letters', 'ＯＲＢＩＴ　２', 'orbit 2'],
])('normalizes %s', (_description, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test.each(['ゲーム', '星の旅', '별의 여행', 'खेल', 'لعبة', 'игра', '[1.2] *'])(
  'leaves %s unchanged',
  (text) => {
    expect(normalizeSearchText(text)).toBe(text);
  },
);

const TITLES = ['Ember Ridge', 'Café Étoile', 'C++ (Deluxe)'];

test.each([
  ['  ', TITLES],
  ['ETOI', ['Café Étoile']],
  ['ridge emb', ['Ember Ridge']],
  ['++ (', ['C++ (Deluxe)']],
  ['ember café', []],
])('the query "%s" selects %j', (query, expectedTitles) => {
  expect(createSearchFilter(TITLES, String)(query)).toEqual(expectedTitles);
});

const PUNCTUATED_TITLES = [
  'Baldur’s Gate 3',
  "Marvel's Spider-Man",
  'S.T.A.L.K.E.R.: Shadow of Chernobyl',
  'Far Cry® 5',
  'Ratchet & Clank',
];

test.each([
  ['baldurs gate', 'Baldur’s Gate 3'],
  ['spiderman', "Marvel's Spider-Man"],
  ['spider man', "Marvel's Spider-Man"],
  ['stalker', 'S.T.A.L.K.E.R.: Shadow of Chernobyl'],
  ['stalker - shadow', 'S.T.A.L.K.E.R.: Shadow of Chernobyl'],
  ['farcry5', 'Far Cry® 5'],
  ['ratchet and clank', 'Ratchet & Clank'],
  ['-', "Marvel's Spider-Man"],
])('the query "%s" finds %s regardless of punctuation', (query, expectedTitle) => {
  expect(createSearchFilter(PUNCTUATED_TITLES, String)(query)).toEqual([expectedTitle]);
});

const SEQUEL_TITLES = [
  'DARK SOULS™ II',
  'DARK SOULS™ III',
  'Grand Theft Auto V',
  'Baldur’s Gate 3',
];

test.each([
  ['dark souls 3', ['DARK SOULS™ III']],
  ['darksouls2', ['DARK SOULS™ II']],
  ['gta', ['Grand Theft Auto V']],
  ['gta 5', ['Grand Theft Auto V']],
  ['GTAV', ['Grand Theft Auto V']],
  ['bg3', ['Baldur’s Gate 3']],
  ['gt', []],
])('the digits or initials "%s" select %j', (query, expectedTitles) => {
  expect(createSearchFilter(SEQUEL_TITLES, String)(query)).toEqual(expectedTitles);
});
