import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors } from '../../theme';

export function ReportLink() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListGroup>
      <ListRow
        title={t('report.title')}
        subtitle={t('report.linkHint')}
        aria-label={t('report.title')}
        accessibilityHint={t('report.linkHint')}
        leading={<IconTile icon="share" color={colors.textSecondary} />}
        onPress={() => navigation.navigate('Report')}
      />
    </ListGroup>
  );
}
