import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/useAppRuntime';
import { runBestEffort } from '../../utils/runBestEffort';
import { Button } from '../Button';
import { NoticeCard } from '../NoticeCard';

export function LocalNetworkDeniedNotice() {
  const { t } = useTranslation();
  const { openSystemSettings } = usePlatform();
  return (
    <NoticeCard
      icon="lock"
      title={t('box.accessDenied.title')}
      message={t('box.accessDenied.message')}
    >
      <Button
        label={t('common.openSystemSettings')}
        isCompact
        onPress={() => runBestEffort(openSystemSettings())}
      />
    </NoticeCard>
  );
}
