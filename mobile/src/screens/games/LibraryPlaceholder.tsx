import { useTranslation } from 'react-i18next';
import { CoverGridSkeleton } from '../../components/CoverGrid';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useSteamStatus, type GameLibraryState } from './useGames';

interface Props {
  library: GameLibraryState;
  onOpenLaunchers: () => void;
}

/** Replaces the grid while the library has no game to show. */
export function LibraryPlaceholder({ library, onOpenLaunchers }: Props) {
  const { games, isReadingCache, error, refetch } = library;
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();

  if (games) return <EmptyLibrary onOpenLaunchers={onOpenLaunchers} />;
  if (isReadingCache) return <CoverGridSkeleton />;
  if (!isBoxAvailable) return null;
  if (!error) return <CoverGridSkeleton />;
  return <ErrorState title={t('games.loadFailed')} error={error} onRetry={() => void refetch()} />;
}

function EmptyLibrary({ onOpenLaunchers }: Pick<Props, 'onOpenLaunchers'>) {
  const { t } = useTranslation();
  const reason = useSteamStatus().data?.isInstalled === false ? 'steamMissing' : 'empty';
  return (
    <EmptyState
      icon="grid"
      title={t(`games.${reason}.title`)}
      message={t(`games.${reason}.message`)}
      action={{ label: t('games.openLaunchers'), onPress: onOpenLaunchers }}
    />
  );
}
