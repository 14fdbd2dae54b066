import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { usePlatform } from '../../hooks/useAppRuntime';
import { colors } from '../../theme';
import { formatClockTime } from '../../utils/formatTime';

interface Props {
  description: string | undefined;
  /** Null when no error has occurred. */
  occurredAtMs: number | null;
}

export function LastErrorRow({ description, occurredAtMs }: Props) {
  const { t } = useTranslation();
  const { getTimeMs } = usePlatform();
  return (
    <ListRow
      title={t('diagnostics.lastError')}
      subtitle={description}
      trailing={
        <AppText color={colors.textSecondary}>
          {occurredAtMs === null
            ? t('diagnostics.noError')
            : formatClockTime(occurredAtMs, getTimeMs(), 'second')}
        </AppText>
      }
    />
  );
}
