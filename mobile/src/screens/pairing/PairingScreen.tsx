import { useTranslation } from 'react-i18next';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RootScreenProps } from '../../types/navigation.types';
import { PinPairingPanel } from './PinPairingPanel';
import { QrPairingPanel } from './QrPairingPanel';
import { SameBoxSheet } from './SameBoxSheet';
import { usePairing } from './usePairing';

const PAIRING_METHODS = ['qr', 'pin'] as const;

export function PairingScreen({ navigation, route }: RootScreenProps<'Pairing'>) {
  const { t } = useTranslation();
  const { method, boxId } = route.params;
  const pairing = usePairing(boxId);

  function selectMethod(nextMethod: typeof method) {
    pairing.clearError();
    navigation.setParams({ method: nextMethod });
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('pairing.title')} hasToastSlot />
      <ScreenScrollView>
        <SegmentedControl
          segments={PAIRING_METHODS.map((value) => ({
            value,
            label: t(`pairing.method.${value}`),
          }))}
          selectedValue={method}
          onSelect={selectMethod}
        />
        <PhoneNetworkNotice />
        {method === 'pin' ? (
          <PinPairingPanel pairing={pairing} boxId={boxId} />
        ) : (
          <QrPairingPanel pairing={pairing} onEnterPin={() => selectMethod('pin')} />
        )}
      </ScreenScrollView>
      {pairing.sameBoxPrompt && <SameBoxSheet {...pairing.sameBoxPrompt} />}
    </ScreenFrame>
  );
}
