import { macAddressSchema } from '@armrest/shared';
import { normalizeTypedText } from '../../utils/typedText';

/** A TV reports zeros for an unused interface, and Android hides an address behind the second. */
const PLACEHOLDER_ADDRESSES = ['00:00:00:00:00:00', '02:00:00:00:00:00'];

export const assignedMacAddressSchema = macAddressSchema.refine(
  (macAddress) => !PLACEHOLDER_ADDRESSES.includes(macAddress),
);

/** Accepts any case, any of the usual separators or none, and the letter O for zero. */
export function parseTypedMacAddress(text: string): string | null {
  // A dot separates groups of four digits, which rules out an IP address.
  const digits = normalizeTypedText(text)
    .replace(/[\s:-]|\.(?=\w{4})/g, '')
    .replace(/o/gi, '0');
  return assignedMacAddressSchema.safeParse(digits.match(/..?/g)?.join(':')).data ?? null;
}
