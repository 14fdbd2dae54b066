import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useRemotePlayHosts } from './useRemotePlay';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { HostGameGrid } from './HostGameGrid';
import { HostsPlaceholder } from './HostsPlaceholder';

export function RemotePlayHostScreen({ route }: RootScreenProps<'RemotePlayHost'>) {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();
  const { data: hosts, error, refetch } = useRemotePlayHosts();
  const reloadHosts = () => void refetch();
  const host = hosts?.find(({ id }) => id === route.params.hostId);
  const emptyReason = host?.online ? 'noGames' : 'hostOffline';

  return (
    <ScreenFrame>
      <StackHeader title={host?.name ?? t('games.sections.remotePlay')} />
      {isBoxAvailable && host?.online && host.games.length > 0 ? (
        <HostGameGrid host={host} otherHosts={hosts?.filter((other) => other !== host) ?? []} />
      ) : (
        <ScreenScrollView>
          <BoxStatusBanner />
          {isBoxAvailable && hosts ? (
            <EmptyState
              icon="monitor"
              color={colors.textSecondary}
              title={t(`remotePlay.${emptyReason}.title`)}
              message={t(`remotePlay.${emptyReason}.message`)}
              action={{ label: t('common.checkAgain'), onPress: reloadHosts }}
            />
          ) : (
            <HostsPlaceholder error={error} onRetry={reloadHosts} />
          )}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
