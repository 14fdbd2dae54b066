import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { useBootNotice } from '../../hooks/useBootQuery';
import { fetchRollbackResult } from '../../services/agent/api/os.api';
import { colors } from '../../theme';

/** After a rollback's reboot, states which version the box has started. */
export function RollbackNotice() {
  const { t } = useTranslation();
  const { notice, dismissNotice } = useBootNotice('os-rollback', 'rollback', fetchRollbackResult);
  if (!notice) return null;

  const outcome = notice.hasSucceeded ? 'confirmed' : 'reverted';
  return (
    <NoticeCard
      icon={notice.hasSucceeded ? 'check' : 'alert-triangle'}
      color={notice.hasSucceeded ? colors.positive : colors.caution}
      title={t(`actions.roll-back-os.${outcome}.title`, notice)}
      message={t(`actions.roll-back-os.${outcome}.message`, notice)}
    >
      <Button label={t('common.dismiss')} variant="secondary" isCompact onPress={dismissNotice} />
    </NoticeCard>
  );
}
