import { useTranslation } from 'react-i18next';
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
  const connection = useTvState(client, (state) => state.connection);
  if (connection !== 'pairing_required') return null;
  return {
    message: t('tv.errors.pairing_required'),
    action: {
      label: t('tv.pairAgain'),
      onPress: () => navigation.navigate('AddTv', { tvId: tv.id }),
    },
  };
}
