import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CHANNEL_FAULT_ICONS } from '../../components/box/InputChannelNotice';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useGuestSession, useGuestStore } from '../../hooks/useGuestSession';
import { useChannelStatus } from '../../hooks/useInputChannel';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { getChannelFault } from '../../services/input/channelStatus';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

interface Props {
  onRetry: () => void;
}

/** States why a guest's pad is not connected, with a next step that a guest can take. */
export function GuestChannelNotice({ onRetry }: Props) {
  const { t } = useTranslation();
  const { pass } = useGuestSession();
  const markEnded = useGuestStore((state) => state.markEnded);
  const channelFault = useChannelStatus(getChannelFault);
  const networkFault = usePhoneNetworkFault({ isEnabled: channelFault === 'noResponse' });
  const fault = networkFault === 'offline' ? networkFault : channelFault;
  const isExpired = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS) >= pass.expiresAtMs;

  // An unreachable agent cannot report the expiry, as after the guest has gone home.
  useEffect(() => {
    if (isExpired && fault !== null) markEnded();
  }, [fault, isExpired, markEnded]);

  if (fault === null) return null;
  if (networkFault === 'accessDenied') return <PhoneNetworkNotice />;
  return (
    <NoticeCard
      icon={fault === 'offline' ? 'wifi-off' : CHANNEL_FAULT_ICONS[fault]}
      title={t(`guest.faults.${fault}.title`, { name: pass.boxName })}
      message={t(`guest.faults.${fault}.message`)}
    >
      {fault !== 'offline' && <Button label={t('common.retry')} isCompact onPress={onRetry} />}
    </NoticeCard>
  );
}
