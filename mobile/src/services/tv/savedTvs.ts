import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { MAX_NAME_LENGTH, validateName } from '../../utils/validateName';
import { raceWithAbort } from './cancellation';
import type {
  OtherTvChoice,
  Tv,
  TvEndpoint,
  TvLink,
  TvPairingOptions,
  TvPairingTarget,
} from './tv.types';
import { compareTvs } from './tvIdentity';

const SAMSUNG_NAME_PREFIX = /^\[TV\]/;

export const NO_TV_LINK: TvLink = { linkedBoxId: null, linkedInputId: null };

/** The advertised name, cut to `MAX_NAME_LENGTH`, or else the name of the TV's kind. */
export function getDefaultTvName({ kind, name }: Pick<TvPairingTarget, 'kind' | 'name'>): string {
  const codePoints = Array.from(name?.replace(SAMSUNG_NAME_PREFIX, '') ?? '').slice(
    0,
    MAX_NAME_LENGTH,
  );
  const result = validateName(codePoints.join(''));
  return result.isValid ? result.name : t(`tv.kind.${kind}`);
}

export function createTv(endpoint: TvEndpoint, name: string): Tv {
  return { ...endpoint, ...NO_TV_LINK, id: createUuid(), name };
}

/** Falls back to the IP address only for a saved TV that shares no identifier with `endpoint`. */
export function findSavedTv(tvs: Tv[], endpoint: TvEndpoint): Tv | undefined {
  return (
    tvs.find((tv) => compareTvs(tv, endpoint) === 'same') ??
    tvs.find((tv) => compareTvs(tv, endpoint) === 'unknown' && tv.ip === endpoint.ip)
  );
}

/** Keeps what only discovery or the user could supply, unless `endpoint` is another TV. */
export function mergePairedEndpoint(savedTv: Tv, endpoint: TvEndpoint): Tv {
  if (compareTvs(savedTv, endpoint) === 'different') return { ...savedTv, ...endpoint };
  const { macAddresses } = endpoint.macAddresses.length > 0 ? endpoint : savedTv;
  return { ...savedTv, ...endpoint, macAddresses, deviceId: endpoint.deviceId ?? savedTv.deviceId };
}

interface SavedTvMatcher extends Required<Pick<TvPairingOptions, 'confirmTv'>> {
  /** The saved TV that the paired `endpoint` updates, or undefined for a new TV. */
  chooseSavedTv: (endpoint: TvEndpoint) => Promise<Tv | undefined>;
}

/**
 * Serves one pairing. When `expectedTv` is paired again and the chosen TV is not recognized as it,
 * the user is asked once: before the pairing where an identifier differs, and otherwise after it.
 */
export function createSavedTvMatcher(
  savedTvs: Tv[],
  expectedTv: Tv | undefined,
  { onStep, signal }: TvPairingOptions,
): SavedTvMatcher {
  let choice: OtherTvChoice | undefined;

  async function requestChoice({ name: savedName }: Tv, endpoint: TvEndpoint): Promise<void> {
    const canReplace = !findSavedTv(savedTvs, endpoint);
    const submission = new Promise<OtherTvChoice>((submitChoice) => {
      onStep({ name: 'confirming_other_tv', savedName, canReplace, submitChoice });
    });
    choice = await raceWithAbort(submission, signal, 'requestChoice');
    onStep({ name: 'connecting' });
  }

  return {
    async confirmTv(endpoint) {
      if (expectedTv && compareTvs(expectedTv, endpoint) === 'different')
        await requestChoice(expectedTv, endpoint);
    },

    async chooseSavedTv(endpoint) {
      const recognizedTv = findSavedTv(savedTvs, endpoint);
      if (expectedTv && recognizedTv !== expectedTv && !choice)
        await requestChoice(expectedTv, endpoint);
      return recognizedTv ?? (choice === 'replace' ? expectedTv : undefined);
    },
  };
}
