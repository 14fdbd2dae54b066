import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { describeReadError } from '../../services/agent/describeError';
import { spacing } from '../../theme';
import type { LogLinesQuery } from './useLogs';

interface Props {
  query: LogLinesQuery;
  /** How many of the loaded lines pass the filter. */
  matchCount: number;
}

export function LogListFooter({ query, matchCount }: Props) {
  const { t } = useTranslation();
  const isAvailable = useIsBoxAvailable();
  const lineCount = query.data?.length ?? 0;

  if (lineCount === 0) return null;
  return (
    <View style={styles.footer}>
      {matchCount < lineCount && (
        <AppText variant="secondary" isCentered>
          {t('logs.matchCount', { matchCount, count: lineCount })}
        </AppText>
      )}
      {query.isFetchNextPageError && (
        <NoticeCard
          icon="alert-triangle"
          title={t('logs.loadOlderFailed')}
          message={describeReadError(query.error)}
        />
      )}
      {query.hasNextPage && (
        <Button
          label={t('logs.loadOlder')}
          variant="secondary"
          isCompact
          isDisabled={!isAvailable}
          isLoading={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {!query.hasNextPage && matchCount > 0 && (
        <AppText variant="secondary" isCentered>
          {t('logs.noOlderLines')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gap, paddingTop: spacing.gap },
});
