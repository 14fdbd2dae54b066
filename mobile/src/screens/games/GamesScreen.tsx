import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoxHeader } from '../../components/box/BoxHeader';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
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
  const section = params?.section ?? 'library';
  const searchScope = section === 'remotePlay' ? 'remotePlay' : 'gamesAndLaunchers';
  const isSearchingGames = searchScope === 'gamesAndLaunchers' && searchText.trim() !== '';
  const hasGrid = isSearchingGames || (section === 'library' && games.length > 0);
  const searchProps = { searchText, onClearSearch: () => setSearchText('') };
  const selectSection = (nextSection: GamesSection) =>
    navigation.setParams({ section: nextSection });

  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Games')} />
      <View style={styles.controls}>
        <SearchField
          placeholder={t(`games.search.${searchScope}`)}
          value={searchText}
          onChangeText={setSearchText}
        />
        <SegmentedControl
          segments={SECTIONS.map((value) => ({ value, label: t(`games.sections.${value}`) }))}
          selectedValue={section}
          onSelect={selectSection}
        />
      </View>
      {hasGrid ? (
        <LibraryGrid games={games} {...searchProps} />
      ) : (
        <ScreenScrollView key={section}>
          <BoxStatusBanner />
          {section === 'library' && (
            <LibraryPlaceholder
              library={library}
              onOpenLaunchers={() => selectSection('launchers')}
            />
          )}
          {section === 'launchers' && <LauncherList />}
          {section === 'remotePlay' && <RemotePlayHostList {...searchProps} />}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
