import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors } from '../../theme';

/** Replaces the TV panel until a TV is saved. */
export function AddTvPrompt() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="tv" color={colors.violet} />}
        title={t('tv.addTv')}
        subtitle={t('remote.tv.addHint')}
        onPress={() => navigation.navigate('AddTv')}
      />
    </ListGroup>
  );
}
