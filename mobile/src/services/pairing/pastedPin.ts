import { PIN_LENGTH } from '@armrest/shared';
import { normalizeTypedText } from '../../utils/typedText';

// White space, periods, hyphens and dashes.
const GROUP_SEPARATORS = /[\s.\u2010-\u2015-]/g;

/** Returns the PIN as ASCII digits, or null when `text` is not a PIN. */
export function parsePastedPin(text: string): string | null {
  const pin = normalizeTypedText(text).replace(GROUP_SEPARATORS, '');
  return pin.length === PIN_LENGTH && /^\d+$/.test(pin) ? pin : null;
}
