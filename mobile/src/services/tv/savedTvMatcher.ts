import { raceWithAbort } from './cancellation';
import { findSavedTv } from './savedTvs';
import type { OtherTvChoice, Tv, TvEndpoint, TvPairingOptions } from './tv.types';
import { compareTvs } from './tvIdentity';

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
    choice = await raceWithAbort(submission, signal);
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
