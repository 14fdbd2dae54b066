import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/NoticeCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function LastAttemptNotice() {
  const { t } = useTranslation();
  const message = t('pairing.lastAttempt.message');
  useAnnouncement(message);
  return (
    <NoticeCard icon="alert-triangle" title={t('pairing.lastAttempt.title')} message={message} />
  );
}
