import { parseHostAddress, type HostAddressErrorReason } from '../network/hostAddress';
import { findDiscoveredTv, type DiscoveredTv } from './discovery/tvDiscovery';
import type { TvKind, TvPairingTarget } from './tv.types';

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
  const discoveredTv = findDiscoveredTv(discoveredTvs, address);
  if (discoveredTv) return { isValid: true, target: { ...discoveredTv, kind } };
  if (address.kind === 'hostname') return { isValid: false, reason: 'unknown_hostname' };
  return { isValid: true, target: { kind, ip: address.ip, name: null } };
}
