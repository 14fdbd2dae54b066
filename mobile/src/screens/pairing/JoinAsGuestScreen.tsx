import { useTranslation } from 'react-i18next';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { QrPairingPanel } from './QrPairingPanel';
import { usePairing } from './usePairing';

/** Scans only a guest's code, so it needs no paywall. */
export function JoinAsGuestScreen() {
  const { t } = useTranslation();
  const pairing = usePairing(undefined);
  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('guest.join.title')} />
      <ScreenScrollView>
        <PhoneNetworkNotice />
        <QrPairingPanel pairing={pairing} isGuestOnly />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
