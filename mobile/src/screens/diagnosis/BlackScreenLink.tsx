import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors } from '../../theme';

interface Props {
  /** Rows above the link, in the same group. */
  children?: ReactNode;
}

export function BlackScreenLink({ children }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListGroup>
      {children}
      <ListRow
        title={t('diagnosis.blackScreen.title')}
        subtitle={t('diagnosis.blackScreen.linkHint')}
        aria-label={t('diagnosis.blackScreen.title')}
        accessibilityHint={t('diagnosis.blackScreen.linkHint')}
        leading={<IconTile icon="help-circle" color={colors.violet} />}
        onPress={() => navigation.navigate('BlackScreenCheck')}
      />
    </ListGroup>
  );
}
