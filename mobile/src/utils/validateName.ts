/** For the name of a box or a TV. */
export const MAX_NAME_LENGTH = 40;

type NameValidation =
  { isValid: true; name: string } | { isValid: false; reason: 'empty' | 'tooLong' };

/** Collapses white space and counts code points, so an emoji or an accented letter counts once. */
export function validateName(text: string, maxLength = MAX_NAME_LENGTH): NameValidation {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (name === '') return { isValid: false, reason: 'empty' };
  if (Array.from(name).length > maxLength) return { isValid: false, reason: 'tooLong' };
  return { isValid: true, name };
}
