import { normalizeTypedText } from './typedText';

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
// NFKC would expand ™ to the letters TM in the middle of a title.
const TRADEMARK_SIGNS = /[™®©]/g;
// Matches only Latin, Greek and Cyrillic accents, because in kana or Devanagari a combining mark
// changes the letter.
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\p{P} ´`]/gu;
const WORD_BOUNDARY = /[ :-]+/;
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi'.split(' ');
// Two initials would match many titles by chance.
const MIN_ABBREVIATION_LENGTH = 3;
// Letters that have no Unicode decomposition.
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

type TitleTerm = ReturnType<typeof createTitleTerm>;

/** The form in which a query and the searched text are compared. */
export function normalizeSearchText(text: string): string {
  // Nearly every log line is ASCII, which Unicode normalization would not change.
  const foldedText = NON_ASCII_CHARACTER.test(text) ? foldUnicodeText(text) : text.toLowerCase();
  return foldedText.replace(/\s+/g, ' ').trim();
}

function foldUnicodeText(text: string): string {
  return normalizeTypedText(text.replace(TRADEMARK_SIGNS, ''))
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replace(/[^ -~]/g, (character) => LETTER_REPLACEMENTS[character] ?? character);
}

/** People omit a title's punctuation and spaces, as in `spiderman`, `stalker` and `farcry`. */
function createSearchTerm(text: string) {
  const exactText = normalizeSearchText(text);
  return { exactText, compactText: exactText.replace(/&/g, 'and').replace(SEPARATORS, '') };
}

/** People also type a Roman numeral as a digit, and a title as its initials: `dark souls 3`, `gta`. */
function createTitleTerm(title: string) {
  const { exactText, compactText } = createSearchTerm(title);
  const words = exactText.split(WORD_BOUNDARY);
  const digitWords = words.map((word) =>
    ROMAN_NUMERALS.includes(word) ? String(ROMAN_NUMERALS.indexOf(word) + 1) : word,
  );
  return {
    exactText,
    compactText: `${compactText} ${digitWords.join('')}`,
    abbreviations: [words, digitWords].map((list) => list.map((word) => word.charAt(0)).join('')),
  };
}

function isAbbreviation(word: string, { abbreviations }: TitleTerm): boolean {
  if (word.length < MIN_ABBREVIATION_LENGTH) return false;
  return abbreviations.some((abbreviation) => abbreviation.startsWith(word));
}

/** Returns a function that selects the items whose text contains every word of a query. */
export function createSearchFilter<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => readonly Item[] {
  let itemTerms: TitleTerm[] | undefined;
  return function filterItems(query) {
    const words = normalizeSearchText(query).split(' ').filter(Boolean).map(createSearchTerm);
    if (words.length === 0) return items;
    // The terms are built at the first search, so a long list appears without this cost.
    itemTerms ??= items.map((item) => createTitleTerm(getText(item)));
    // A query of only punctuation has an empty compact text, which every item would contain.
    const key = words.some(({ compactText }) => compactText !== '') ? 'compactText' : 'exactText';
    const matches = itemTerms.map((term) =>
      words.every((word) => term[key].includes(word[key]) || isAbbreviation(word[key], term)),
    );
    return items.filter((_item, index) => matches[index]);
  };
}
