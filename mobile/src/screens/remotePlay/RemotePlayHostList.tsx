import type { RemotePlayHost } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoSearchResults, type SearchProps } from '../../components/NoSearchResults';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useRemotePlayHosts } from './useRemotePlay';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { createSearchFilter } from '../../utils/searchText';
import { HostsPlaceholder } from './HostsPlaceholder';

export function RemotePlayHostList(searchProps: SearchProps) {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();
  const { data: hosts, error, refetch } = useRemotePlayHosts();
  const reloadHosts = () => void refetch();

  if (!hosts || !isBoxAvailable) return <HostsPlaceholder error={error} onRetry={reloadHosts} />;
  if (hosts.length === 0) {
    return (
      <EmptyState
        icon="cast"
        title={t('remotePlay.empty.title')}
        message={t('remotePlay.empty.message')}
        action={{ label: t('common.checkAgain'), onPress: reloadHosts }}
      />
    );
  }

  const filterHosts = createSearchFilter(hosts, ({ name }) => name);
  const matchingHosts = filterHosts(searchProps.searchText);
  if (matchingHosts.length === 0) return <NoSearchResults {...searchProps} />;

  return (
    <>
      <SectionHeader title={t('remotePlay.title')} />
      <ListGroup>
        {matchingHosts.map((host) => (
          <HostRow key={host.id} host={host} />
        ))}
      </ListGroup>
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
      leading={<IconTile icon="monitor" color={online ? colors.positive : colors.textSecondary} />}
      // For a game of an offline host, Steam would offer an install instead of a stream.
      isDisabled={!online}
      onPress={() => navigation.navigate('RemotePlayHost', { hostId: id })}
    />
  );
}
