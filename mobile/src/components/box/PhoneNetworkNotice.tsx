import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/useAppRuntime';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { runBestEffort } from '../../utils/runBestEffort';
import { Button } from '../Button';
import { NoticeCard } from '../NoticeCard';

/** States why this phone can reach no device at all. Renders nothing otherwise. */
export function PhoneNetworkNotice() {
  const { t } = useTranslation();
  const { openSystemSettings } = usePlatform();
  const fault = usePhoneNetworkFault();

  if (fault === null) return null;
  return (
    <NoticeCard
      icon={fault === 'offline' ? 'wifi-off' : 'lock'}
      title={t(`box.${fault}.title`)}
      message={t(`box.${fault}.message`)}
    >
      {fault === 'accessDenied' && (
        <Button
          label={t('common.openSystemSettings')}
          isCompact
          onPress={() => runBestEffort(openSystemSettings())}
        />
      )}
    </NoticeCard>
  );
}
