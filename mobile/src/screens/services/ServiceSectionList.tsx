import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { ListGroupCell } from '../../components/ListGroupCell';
import { SectionHeader } from '../../components/SectionHeader';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useToggleWatchedUnit } from '../../hooks/useToggleWatchedUnit';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { spacing } from '../../theme';
import type { ServiceSection } from './serviceSections';
import { ServiceToggleRow } from './ServiceToggleRow';

// The default of 21 screen heights would mount most of a box's several hundred units.
const RENDERED_SCREEN_COUNT = 5;

interface Props {
  sections: ServiceSection[];
  areStatesCurrent: boolean;
  emptyState: ReactElement | null;
}

export function ServiceSectionList({ sections, areStatesCurrent, emptyState }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const watchedUnits = useWatchedUnits();
  const toggleWatchedUnit = useToggleWatchedUnit();

  function getSectionTitle({ key }: ServiceSection): string {
    if (key === 'failed' && !areStatesCurrent) return t('services.sections.failedEarlier');
    return t(`services.sections.${key}`);
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ unit }) => unit}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={getSectionTitle(section)} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupCell index={index} rowCount={section.data.length}>
          <ServiceToggleRow
            service={areStatesCurrent ? item : { ...item, status: 'unknown' }}
            isWatched={watchedUnits.includes(item.unit)}
            onToggle={() => toggleWatchedUnit(item.unit)}
          />
        </ListGroupCell>
      )}
      ListHeaderComponent={BoxStatusBanner}
      ListEmptyComponent={emptyState}
      windowSize={RENDERED_SCREEN_COUNT}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  sectionHeader: { paddingVertical: spacing.gap },
});
