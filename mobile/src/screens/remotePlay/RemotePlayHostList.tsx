import type { RemotePlayHost } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { useRemotePlayHosts } from '../games/useGames';

export function RemotePlayHostList() {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();
  const { data: hosts, error, refetch } = useRemotePlayHosts();
  const reloadHosts = () => void refetch();

  if (!isBoxAvailable) return null;
  if (error)
    return <ErrorState title={t('remotePlay.loadFailed')} error={error} onRetry={reloadHosts} />;
  if (hosts?.length === 0) {
    return (
      <EmptyState
        icon="cast"
        title={t('remotePlay.empty.title')}
        message={t('remotePlay.empty.message')}
        action={{ label: t('common.checkAgain'), onPress: reloadHosts }}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('remotePlay.title')} />
      {hosts ? (
        <ListGroup>
          {hosts.map((host) => (
            <HostRow key={host.id} host={host} />
          ))}
        </ListGroup>
      ) : (
        <SkeletonList rowCount={2} />
      )}
      <AppText variant="secondary" isCentered>
        {t('remotePlay.hint')}
      </AppText>
    </>
  );
}

function HostRow({ host: { id, name, online, games } }: { host: RemotePlayHost }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([
        t(online ? 'remotePlay.online' : 'remotePlay.offline'),
        t('remotePlay.gameCount', { count: games.length }),
      ])}
      leading={<IconTile icon="cast" color={online ? colors.positive : colors.textSecondary} />}
      // For a game of an offline host, Steam would offer an install instead of a stream.
      isDisabled={!online}
      onPress={() => navigation.navigate('RemotePlayHost', { hostId: id })}
    />
  );
}
