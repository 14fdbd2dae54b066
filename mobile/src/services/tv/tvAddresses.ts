import { macAddressSchema } from '@armrest/shared';
import { normalizeTypedText } from '../../utils/typedText';
import { parseHostAddress, type HostAddressErrorReason } from '../network/hostAddress';
import type { DiscoveredTv } from './discovery/tvDiscovery';
import type { TvKind, TvPairingTarget } from './tv.types';

/** A TV reports all zeros for an unused interface, and Android `02:00:…` for a hidden address. */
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

export interface TypedTvAddress {
  kind: TvKind;
  text: string;
}

type TargetResult =
  | { isValid: true; target: TvPairingTarget }
  | { isValid: false; reason: HostAddressErrorReason | 'unknown_hostname' };

/** Ignores a typed port, since all protocols have fixed ones. */
export function resolveTypedTvAddress(
  { kind, text }: TypedTvAddress,
  discoveredTvs: DiscoveredTv[],
): TargetResult {
  const result = parseHostAddress(text);
  if (!result.isValid) return result;
  const { address } = result;
  const discoveredTv = discoveredTvs.find((tv) =>
    address.kind === 'ip' ? tv.ip === address.ip : tv.hostname === address.hostname,
  );
  if (discoveredTv) return { isValid: true, target: { ...discoveredTv, kind } };
  if (address.kind === 'hostname') return { isValid: false, reason: 'unknown_hostname' };
  return { isValid: true, target: { kind, ip: address.ip, name: null } };
}
