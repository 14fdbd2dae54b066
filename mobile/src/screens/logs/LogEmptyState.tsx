import { useTranslation } from 'react-i18next';
import { CopyableCommand } from '../../components/CopyableCommand';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonText } from '../../components/Skeleton';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import type { LogLinesQuery } from './useLogs';
import { hasErrorCode } from '../../services/agent/agentError';
import { SETUP_COMMAND } from '../../services/boxes/agentCommands';
import { colors } from '../../theme';

const CAUSE_ICONS = {
  noMatches: { icon: 'search', color: colors.brand },
  noErrors: { icon: 'check', color: colors.positive },
  noEntries: { icon: 'file-text', color: colors.brand },
} as const;

interface Props {
  query: LogLinesQuery;
  showsErrorsOnly: boolean;
}

/** States why the list shows no line, unless `BoxStatusBanner` does. */
export function LogEmptyState({ query, showsErrorsOnly }: Props) {
  const { t } = useTranslation();
  const isAvailable = useIsBoxAvailable();

  if (isAvailable && query.isPending) return <SkeletonText paragraphCount={8} />;
  if (isAvailable && query.isLoadingError) {
    return <LogErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (!query.data) return null;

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
