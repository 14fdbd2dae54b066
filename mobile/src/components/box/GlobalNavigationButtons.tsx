import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { IconButton } from '../IconButton';

export function GlobalNavigationButtons() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <IconButton
        icon="server"
        label={t('fleet.title')}
        onPress={() => navigation.navigate('Fleet')}
      />
      <IconButton
        icon="settings"
        label={t('common.settings')}
        onPress={() => navigation.navigate('AppSettings')}
      />
    </>
  );
}
