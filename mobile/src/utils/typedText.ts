// Zero-width and direction marks, which come with pasted text.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// NFKC does not convert these digits. In both blocks, the code point of zero is a multiple of 16.
const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Trims `text`, and converts full-width characters and Arabic or Persian digits to ASCII. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}
