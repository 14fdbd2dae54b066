/** For the name of a box or a TV. */
export const MAX_NAME_LENGTH = 40;

// Control, format and combining characters, spaces, the Hangul fillers and the blank Braille pattern.
const ONLY_INVISIBLE_CHARACTERS = /^[\p{Cc}\p{Cf}\p{M}\p{Z}\u115f\u1160\u3164\uffa0\u2800]*$/u;

type NameValidation =
  { isValid: true; name: string } | { isValid: false; reason: 'empty' | 'tooLong' };

export function isInvisibleText(text: string): boolean {
  return ONLY_INVISIBLE_CHARACTERS.test(text);
}

/** Collapses white space and counts code points, so an emoji or an accented letter counts once. */
export function validateName(text: string, maxLength = MAX_NAME_LENGTH): NameValidation {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (isInvisibleText(name)) return { isValid: false, reason: 'empty' };
  if (Array.from(name).length > maxLength) return { isValid: false, reason: 'tooLong' };
  return { isValid: true, name };
}
