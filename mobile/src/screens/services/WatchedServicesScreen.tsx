import { MAX_WATCHED_UNITS } from '@armrest/shared';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CautionText } from '../../components/CautionText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StackHeader } from '../../components/layout/StackHeader';
import { SearchField } from '../../components/SearchField';
import { SkeletonList } from '../../components/Skeleton';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { colors, spacing } from '../../theme';
import { ServiceSectionList } from './ServiceSectionList';
import { buildServiceSections } from './serviceSections';
import { useServices } from './useServices';

export function WatchedServicesScreen() {
  const { t } = useTranslation();
  const isAvailable = useIsBoxAvailable();
  const { data, lastData: services, error, refetch } = useServices();
  const watchedUnits = useWatchedUnits();
  // The units that were watched on opening set the order, so that a toggled row does not move.
  const [pinnedUnits] = useState(watchedUnits);
  const [searchText, setSearchText] = useState('');
  const sections = useMemo(
    () => buildServiceSections(services, pinnedUnits, searchText),
    [services, pinnedUnits, searchText],
  );
  const isAwaitingServices = isAvailable && !services;
  const watchedCount = watchedUnits.length;

  function renderEmptyState() {
    if (!isAvailable && searchText === '') return null;
    if (!isAwaitingServices) {
      const cause = searchText === '' ? 'empty' : 'noMatches';
      return (
        <EmptyState
          icon="search"
          title={t(`services.${cause}.title`)}
          message={t(`services.${cause}.message`)}
        />
      );
    }
    if (!error) return <SkeletonList rowCount={8} shape="toggle" />;
    return (
      <ErrorState title={t('services.loadFailed')} error={error} onRetry={() => void refetch()} />
    );
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('services.title')} />
      <View style={styles.search}>
        <SearchField
          placeholder={t('services.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <AppText
          variant="secondary"
          color={watchedCount >= MAX_WATCHED_UNITS ? colors.caution : undefined}
        >
          {t('services.watchedCount', { watchedCount, maxCount: MAX_WATCHED_UNITS })}
        </AppText>
        {isAvailable && services && error && <CautionText message={t('services.refreshFailed')} />}
      </View>
      <ServiceSectionList
        sections={isAwaitingServices ? [] : sections}
        areStatesCurrent={data !== undefined}
        emptyState={renderEmptyState()}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
