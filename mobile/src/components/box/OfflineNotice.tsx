import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../NoticeCard';

export function OfflineNotice() {
  const { t } = useTranslation();
  return (
    <NoticeCard icon="wifi-off" title={t('box.offline.title')} message={t('box.offline.message')} />
  );
}
