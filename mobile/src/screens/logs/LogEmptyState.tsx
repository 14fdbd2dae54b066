import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CopyableCommand } from '../../components/CopyableCommand';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListGroupCell } from '../../components/ListGroupCell';
import { SkeletonGroup, SkeletonLine } from '../../components/Skeleton';
import { hasErrorCode } from '../../services/agent/agentError';
import { SETUP_COMMAND } from '../../services/boxes/agentCommands';
import { colors, spacing } from '../../theme';
import type { LogLinesQuery } from './useLogs';

const SKELETON_LINE_COUNT = 15;
const CAUSE_ICONS = {
  noMatches: { icon: 'search', color: colors.brand },
  noErrors: { icon: 'check', color: colors.positive },
  noEntries: { icon: 'file-text', color: colors.brand },
} as const;

interface Props {
  query: LogLinesQuery;
  showsErrorsOnly: boolean;
}

/** States why the list shows no line. */
export function LogEmptyState({ query, showsErrorsOnly }: Props) {
  const { t } = useTranslation();

  if (query.isPending) return <LogSkeleton />;
  if (query.isLoadingError) {
    return <LogErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }

  const emptyLogCause = showsErrorsOnly ? 'noErrors' : 'noEntries';
  const cause = query.data.length > 0 ? 'noMatches' : emptyLogCause;
  return (
    <EmptyState
      {...CAUSE_ICONS[cause]}
      title={t(`logs.${cause}.title`)}
      message={t(`logs.${cause}.message`)}
    />
  );
}

function LogErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!hasErrorCode(error, 'permission_denied')) {
    return <ErrorState title={t('logs.loadFailed')} error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="lock"
      color={colors.caution}
      title={t('logs.permissionDenied.title')}
      message={t('logs.permissionDenied.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    >
      <CopyableCommand command={SETUP_COMMAND} />
    </EmptyState>
  );
}

function LogSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_LINE_COUNT }, (_, index) => (
        <ListGroupCell key={index} index={index} rowCount={SKELETON_LINE_COUNT} isFlat>
          <View style={styles.skeletonRow}>
            <SkeletonLine variant="mono" width={80} />
            <SkeletonLine variant="mono" width="70%" />
          </View>
        </ListGroupCell>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
