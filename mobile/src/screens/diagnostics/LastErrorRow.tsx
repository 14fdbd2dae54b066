import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../theme';

interface Props {
  description: string | undefined;
  time?: string;
}

export function LastErrorRow({ description, time }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('diagnostics.lastError')}
      subtitle={description}
      trailing={
        <AppText color={colors.textSecondary}>
          {description === undefined ? t('diagnostics.noError') : time}
        </AppText>
      }
    />
  );
}
