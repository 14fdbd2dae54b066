import { useTranslation } from 'react-i18next';
import { describeTvError } from '../services/tv/describeTvError';
import type { Tv, TvClient } from '../services/tv/tv.types';
import { useRootNavigation } from './useRootNavigation';
import { useTvState } from './useTvs';

interface TvAccessProblem {
  message: string;
  action: { label: string; onPress: () => void };
}

/** Why a TV that responds cannot be controlled until the user acts, or null. */
export function useTvAccessProblem(tv: Tv, client: TvClient | undefined): TvAccessProblem | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const error = useTvState(client, (state) => state.accessError);
  if (!error) return null;
  const needsPairing = error.errorCode === 'pairing_required';
  return {
    message: describeTvError(error, tv.kind),
    action: {
      label: t(needsPairing ? 'tv.pairAgain' : 'tv.details.review'),
      onPress: () => navigation.navigate(needsPairing ? 'AddTv' : 'TvDetails', { tvId: tv.id }),
    },
  };
}
