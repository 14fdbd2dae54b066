import { normalizeTypedText } from '../services/network/typedText';

// NFKC would expand ™ to the letters TM in the middle of a title.
const TRADEMARK_SIGNS = /[™®©]/g;
// Latin, Greek and Cyrillic accents only: in kana or Devanagari a mark makes another letter.
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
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

/** Replaces the curly quotes that a phone's keyboard inserts with ASCII quotes. */
export function normalizeQuotes(text: string): string {
  return text.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"');
}

/** The form in which a query and the searched text are compared. */
export function normalizeSearchText(text: string): string {
  return normalizeQuotes(normalizeTypedText(text.replace(TRADEMARK_SIGNS, '')))
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replace(/[^ -~]/g, (character) => LETTER_REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ');
}
