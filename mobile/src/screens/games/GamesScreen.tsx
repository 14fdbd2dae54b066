import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoxHeader } from '../../components/box/BoxHeader';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { SplitView } from '../../components/layout/SplitView';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useIsTablet } from '../../hooks/useWindowSize';
import { isConnectionError } from '../../services/agent/agentError';
import { spacing } from '../../theme';
import type { BoxTabScreenProps, GamesSection } from '../../types/navigation.types';
import { LauncherList } from '../launchers/LauncherList';
import { RemotePlayHostList } from '../remotePlay/RemotePlayHostList';
import { LibraryGrid } from './LibraryGrid';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { useGameLibrary } from './useGames';

const SECTIONS: GamesSection[] = ['library', 'launchers', 'remotePlay'];

export function GamesScreen({ navigation, route: { params } }: BoxTabScreenProps<'Games'>) {
  const { t } = useTranslation();
  const library = useGameLibrary();
  // Opening a section, from here or from another screen, replaces `params` and so ends the search.
  const [search, setSearch] = useState({ params, text: '' });
  const searchText = search.params === params ? search.text : '';
  const setSearchText = (text: string) => setSearch({ params, text });

  const { games = [] } = library;
  const isBoxAvailable = useIsBoxAvailable();
  const isLoading = library.isReadingCache || (isBoxAvailable && !library.games && !library.error);
  const isTablet = useIsTablet();
  const isSearching = searchText.trim() !== '';
  // Search results include the launchers, and an unavailable box lists no programs or hosts.
  const hasSidebar = isTablet && isBoxAvailable && !isSearching && (games.length > 0 || isLoading);
  const hasResultPanel = isTablet && isSearching;
  const section = hasSidebar ? 'library' : (params?.section ?? 'library');
  const hasGrid = isSearching || (section === 'library' && games.length > 0);
  const isLibraryMissing = section === 'library' && !library.games && !isLoading;
  const isBannerAlone =
    section === 'remotePlay' || isLibraryMissing || (isTablet && section === 'launchers');
  const selectSection = (nextSection: GamesSection) =>
    navigation.setParams({ section: nextSection });

  const content = hasGrid ? (
    <LibraryGrid games={games} searchText={searchText} onClearSearch={() => setSearchText('')} />
  ) : (
    <ScreenScrollView key={section}>
      <BoxStatusBanner isAlone={isBannerAlone} />
      {section === 'library' && (
        <LibraryPlaceholder library={library} onOpenLaunchers={() => selectSection('launchers')} />
      )}
      {section === 'launchers' && <LauncherList />}
      {section === 'remotePlay' && <RemotePlayHostList />}
    </ScreenScrollView>
  );
  const sidebar = (
    <>
      <LauncherList />
      {/* When the box stops responding, both lists would report it. */}
      {!isConnectionError(library.error) && <RemotePlayHostList />}
    </>
  );

  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Games')} />
      <View style={styles.controls}>
        <SearchField
          placeholder={t('games.search.gamesAndLaunchers')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!hasSidebar && !hasResultPanel && (
          <SegmentedControl
            segments={SECTIONS.map((value) => ({ value, label: t(`games.sections.${value}`) }))}
            selectedValue={section}
            onSelect={selectSection}
          />
        )}
      </View>
      <SplitView sidebar={hasSidebar ? sidebar : null}>
        {hasResultPanel ? <Panel>{content}</Panel> : content}
      </SplitView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
