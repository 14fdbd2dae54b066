import type { Game } from '@armrest/shared';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { CoverGrid } from '../../components/CoverGrid';
import type { TileGame } from '../../components/CoverTile';
import { NoSearchResults, type SearchProps } from '../../components/NoSearchResults';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useLaunch } from '../../hooks/useLaunch';
import { useNameSearch } from '../../hooks/useNameSearch';
import { useProgramBadge } from '../../hooks/useRunningPrograms';
import { usePreferencesStore } from '../../hooks/useStores';
import { useUpdatePreferences } from '../../hooks/useSaveMutation';
import { sortByName } from '../../services/games/gameOrder';
import { LauncherSearchResults } from '../launchers/LauncherSearchResults';
import { DownloadList } from './DownloadList';
import { GameDetailsSheet } from './GameDetailsSheet';

interface Props extends SearchProps {
  /** Most recently played first. */
  games: Game[];
}

export function LibraryGrid({ games, searchText, onClearSearch }: Props) {
  const { t } = useTranslation();
  const isBoxAvailable = useIsBoxAvailable();
  const getProgramBadge = useProgramBadge();
  const gameOrder = usePreferencesStore((state) => state.gameOrder);
  const updatePreferences = useUpdatePreferences();
  const launchTarget = useLaunch();
  const [selectedAppId, setSelectedAppId] = useState<number | null>(null);

  const sortedGames = useMemo(
    () => (gameOrder === 'name' ? sortByName(games) : games),
    [gameOrder, games],
  );
  const matchingGames = useNameSearch(sortedGames, searchText);
  const launchGame = useCallback(
    ({ appId, name, coverUrl }: TileGame) => launchTarget({ kind: 'game', name, appId, coverUrl }),
    [launchTarget],
  );

  const selectedGame = games.find(({ appId }) => appId === selectedAppId);
  const isSearching = searchText.trim() !== '';
  const hasMatchingGames = matchingGames.length > 0;
  const otherOrder = gameOrder === 'name' ? 'recent' : 'name';
  const title = isSearching
    ? t('games.search.resultCount', { count: matchingGames.length })
    : t(`games.order.title.${gameOrder}`);

  return (
    <CoverGrid
      games={matchingGames}
      searchText={searchText}
      getBadge={({ appId }) => getProgramBadge(appId)}
      onPressGame={launchGame}
      onShowDetails={setSelectedAppId}
    >
      <BoxStatusBanner />
      {isBoxAvailable && !isSearching && <DownloadList />}
      {isSearching && (
        <LauncherSearchResults
          searchText={searchText}
          emptyState={
            !hasMatchingGames && (
              <NoSearchResults searchText={searchText} onClearSearch={onClearSearch} />
            )
          }
        />
      )}
      {hasMatchingGames && (
        <SectionHeader
          title={title}
          action={{
            label: t(`games.order.action.${otherOrder}`),
            onPress: () => updatePreferences({ gameOrder: otherOrder }),
          }}
        />
      )}
      {selectedGame && (
        <GameDetailsSheet game={selectedGame} onClose={() => setSelectedAppId(null)} />
      )}
    </CoverGrid>
  );
}
