import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBoxesStore } from '../../hooks/useStores';
import { IconButton } from '../IconButton';

export function GlobalNavigationButtons() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasBoxes = useBoxesStore((state) => state.boxes.length > 0);
  return (
    <>
      {hasBoxes && (
        <IconButton
          icon="server"
          label={t('fleet.title')}
          onPress={() => navigation.navigate('Fleet')}
        />
      )}
      <IconButton
        icon="settings"
        label={t('common.settings')}
        onPress={() => navigation.navigate('AppSettings')}
      />
    </>
  );
}
