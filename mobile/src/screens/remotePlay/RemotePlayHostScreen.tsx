import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { CoverGridSkeleton } from '../../components/CoverGrid';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { useRemotePlayHosts } from '../games/useGames';
import { HostGameGrid } from './HostGameGrid';

export function RemotePlayHostScreen({ route }: RootScreenProps<'RemotePlayHost'>) {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();
  const { data: hosts, error, refetch } = useRemotePlayHosts();
  const reloadHosts = () => void refetch();
  const host = hosts?.find(({ id }) => id === route.params.hostId);
  const hasGames = host?.online === true && host.games.length > 0;

  function renderPlaceholder() {
    if (error)
      return <ErrorState title={t('remotePlay.loadFailed')} error={error} onRetry={reloadHosts} />;
    if (!hosts) return <CoverGridSkeleton />;
    const reason = host?.online ? 'noGames' : 'hostOffline';
    return (
      <EmptyState
        icon="cast"
        color={colors.textSecondary}
        title={t(`remotePlay.${reason}.title`)}
        message={t(`remotePlay.${reason}.message`)}
        action={{ label: t('common.checkAgain'), onPress: reloadHosts }}
      />
    );
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={host?.name ?? t('games.sections.remotePlay')} />
      {hasGames ? (
        <HostGameGrid host={host} otherHosts={hosts?.filter((other) => other !== host) ?? []} />
      ) : (
        <ScreenScrollView>
          <BoxStatusBanner />
          {isBoxAvailable && renderPlaceholder()}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
