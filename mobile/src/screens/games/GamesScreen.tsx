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
import { LauncherList } from '../launchers/LauncherList';
import { RemotePlayHostList } from '../remotePlay/RemotePlayHostList';
import { LibraryGrid } from './LibraryGrid';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { useGameLibrary } from './useGames';

const SECTIONS = ['library', 'launchers', 'remotePlay'] as const;

type Section = (typeof SECTIONS)[number];

export function GamesScreen() {
  const { t } = useTranslation();
  const library = useGameLibrary();
  const [section, setSection] = useState<Section>('library');
  const [searchText, setSearchText] = useState('');

  const { games = [] } = library;
  const hasGrid = section === 'library' && games.length > 0;
  const searchProps = { searchText, onClearSearch: () => setSearchText('') };
  const placeholder = hasGrid
    ? t('games.search.gameCount', { count: games.length })
    : t(`games.search.${section}`);

  function selectSection(nextSection: Section) {
    if (nextSection !== section) setSearchText('');
    setSection(nextSection);
  }

  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Games')} />
      <View style={styles.controls}>
        <SearchField placeholder={placeholder} value={searchText} onChangeText={setSearchText} />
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
          {section === 'launchers' && <LauncherList {...searchProps} />}
          {section === 'remotePlay' && <RemotePlayHostList {...searchProps} />}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
