import type { Game } from '@armrest/shared';
import { useCallback, useMemo } from 'react';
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
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { sortByName } from '../../services/games/gameOrder';
import { DownloadList } from './DownloadList';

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

  const sortedGames = useMemo(
    () => (gameOrder === 'name' ? sortByName(games) : games),
    [gameOrder, games],
  );
  const matchingGames = useNameSearch(sortedGames, searchText);
  const launchGame = useCallback(
    ({ appId, name, coverUrl }: TileGame) => launchTarget({ kind: 'game', name, appId, coverUrl }),
    [launchTarget],
  );

  const isSearching = searchText.trim() !== '';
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
    >
      <BoxStatusBanner />
      {isBoxAvailable && !isSearching && <DownloadList />}
      {matchingGames.length === 0 ? (
        <NoSearchResults searchText={searchText} onClearSearch={onClearSearch} />
      ) : (
        <SectionHeader
          title={title}
          action={{
            label: t(`games.order.action.${otherOrder}`),
            onPress: () => updatePreferences({ gameOrder: otherOrder }),
          }}
        />
      )}
    </CoverGrid>
  );
}
