import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { MAX_NAME_LENGTH, validateName } from '../../utils/validateName';
import type { Tv, TvEndpoint, TvLink, TvPairingTarget } from './tv.types';

export const NO_TV_LINK: TvLink = { linkedBoxId: null, linkedInputId: null };

/** The advertised name, cut to `MAX_NAME_LENGTH`, or else the name of the TV's kind. */
export function getDefaultTvName({ kind, name }: Pick<TvPairingTarget, 'kind' | 'name'>): string {
  const codePoints = Array.from(name ?? '').slice(0, MAX_NAME_LENGTH);
  const result = validateName(codePoints.join(''));
  return result.isValid ? result.name : t(`tv.kind.${kind}`);
}

export function createTv(endpoint: TvEndpoint, name: string): Tv {
  return { ...endpoint, ...NO_TV_LINK, id: createUuid(), name };
}

/** Compares MAC addresses when both TVs have one, because a router can reassign an IP address. */
export function findSavedTv(
  tvs: Tv[],
  { kind, ip, macAddresses }: Omit<TvPairingTarget, 'name'>,
): Tv | undefined {
  return tvs.find((tv) => {
    if (tv.kind !== kind) return false;
    if (tv.macAddresses.length === 0 || macAddresses.length === 0) return tv.ip === ip;
    return tv.macAddresses.some((macAddress) => macAddresses.includes(macAddress));
  });
}
