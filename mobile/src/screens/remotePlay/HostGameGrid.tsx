import type { RemotePlayHost } from '@armrest/shared';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CoverGrid } from '../../components/CoverGrid';
import type { TileGame } from '../../components/CoverTile';
import { NoSearchResults } from '../../components/NoSearchResults';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useLaunch } from '../../hooks/useLaunch';
import { useNameSearch } from '../../hooks/useNameSearch';
import { useProgramBadge } from '../../hooks/useRunningPrograms';
import { sortByName } from '../../services/games/gameOrder';
import { spacing } from '../../theme';

interface Props {
  host: RemotePlayHost;
  otherHosts: RemotePlayHost[];
}

/** Steam starts the box's own copy of such a game instead of a stream. */
function isInstalledOnBox({ games }: RemotePlayHost, appId: number): boolean {
  return games.some((game) => game.appId === appId && game.isInstalledOnBox);
}

export function HostGameGrid({ host, otherHosts }: Props) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const launchTarget = useLaunch();
  const getProgramBadge = useProgramBadge();
  const [searchText, setSearchText] = useState('');

  const games = useMemo(() => {
    const namedGames = host.games.map(({ appId, name, coverUrl }) => ({
      appId,
      name: name ?? t('remotePlay.unnamedGame', { appId }),
      coverUrl,
    }));
    return sortByName(namedGames);
  }, [host.games, t]);
  const matchingGames = useNameSearch(games, searchText);

  const startGame = useCallback(
    (game: TileGame) => {
      if (isInstalledOnBox(host, game.appId)) launchTarget({ kind: 'game', ...game });
      else launchTarget({ kind: 'stream', ...game, hostId: host.id, hostName: host.name });
    },
    [host, launchTarget],
  );

  // Steam's launch URL has no host parameter, so any online host with the game can stream it.
  const alternativeHosts = otherHosts.filter(({ online }) => online);
  const sharedAppIds = new Set(
    alternativeHosts.flatMap((other) => other.games.map(({ appId }) => appId)),
  );
  const hasSharedGame = host.games.some(
    (game) => !game.isInstalledOnBox && sharedAppIds.has(game.appId),
  );

  function getSourceBadge(appId: number): string | undefined {
    if (isInstalledOnBox(host, appId)) return t('remotePlay.installedOnBox');
    return sharedAppIds.has(appId) ? t('remotePlay.sharedGame.badge') : undefined;
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('games.search.gameCount', { count: games.length })}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <CoverGrid
        games={matchingGames}
        searchText={searchText}
        getBadge={({ appId }) => getProgramBadge(appId) ?? getSourceBadge(appId)}
        onPressGame={startGame}
      >
        {hasSharedGame && matchingGames.length > 0 && (
          <Card>
            <AppText variant="secondary">
              {t('remotePlay.sharedGame.message', { name: host.name })}
            </AppText>
          </Card>
        )}
        {matchingGames.length === 0 ? (
          <NoSearchResults searchText={searchText} onClearSearch={() => setSearchText('')} />
        ) : (
          <SectionHeader title={t('remotePlay.streamTo', { name: box.name })} />
        )}
      </CoverGrid>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
