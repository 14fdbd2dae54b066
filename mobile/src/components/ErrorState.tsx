import { useTranslation } from 'react-i18next';
import { describeReadError } from '../services/agent/describeError';
import { colors } from '../theme';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      color={colors.caution}
      title={title}
      message={describeReadError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
