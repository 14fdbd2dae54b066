import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { NoticeCard } from '../../components/NoticeCard';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { describeReadError } from '../../services/agent/describeError';
import { spacing } from '../../theme';
import type { LogLinesQuery } from './useLogs';

interface Props {
  query: LogLinesQuery;
}

/** States why the loaded lines can be out of date. Renders nothing otherwise. */
export function LogListHeader({ query }: Props) {
  const { t } = useTranslation();
  const isAvailable = useIsBoxAvailable();

  if (isAvailable && !query.isRefetchError) return null;
  return (
    <View style={styles.header}>
      <BoxStatusBanner />
      {isAvailable && (
        <NoticeCard
          icon="alert-triangle"
          title={t('logs.refreshFailed')}
          message={describeReadError(query.error)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.gap },
});
