import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { useBoxesStore } from '../../hooks/useStores';
import { useSavedTv } from '../../hooks/useTvs';
import type { TypedTvAddress } from '../../services/tv/tvAddresses';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { CecTvOffer } from './CecTvOffer';
import { DiscoveredTvList } from './DiscoveredTvList';
import { TvAddressForm } from './TvAddressForm';
import { TvPairingErrorNotice } from './TvPairingErrorNotice';
import { TvPairingProgress } from './TvPairingProgress';
import { useDiscoveredTvs } from './useDiscoveredTvs';
import { useTvPairing } from './useTvPairing';

export function AddTvScreen({ route }: RootScreenProps<'AddTv'>) {
  const { t } = useTranslation();
  const savedTv = useSavedTv(route.params?.tvId);
  const discoveredTvs = useDiscoveredTvs();
  const hasNetworkAccess = usePhoneNetworkFault() === null;
  const hasBox = useBoxesStore((state) => state.activeBoxId !== null);
  const { target, step, error, startPairing, cancelPairing } = useTvPairing(savedTv?.id);
  // The form unmounts during a pairing, and must keep its text when that fails.
  const [address, setAddress] = useState<TypedTvAddress>({
    kind: savedTv?.kind ?? 'webos',
    text: savedTv?.ip ?? '',
  });

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t(savedTv ? 'tv.pairAgain' : 'tv.addTv')} />
      {target && step ? (
        <ScreenScrollView key="progress">
          <TvPairingProgress target={target} step={step} onCancel={cancelPairing} />
        </ScreenScrollView>
      ) : (
        <ScreenScrollView key="selection">
          <PhoneNetworkNotice />
          {hasNetworkAccess && target && error && (
            <TvPairingErrorNotice error={error} target={target} onRetry={startPairing} />
          )}
          {savedTv && (
            <AppText color={colors.textSecondary}>
              {t('tv.pairing.againHint', { name: savedTv.name })}
            </AppText>
          )}
          {savedTv?.kind === 'tizen' && (
            <AppText variant="secondary">{t('tv.pairing.tizenHint')}</AppText>
          )}
          {hasNetworkAccess && (
            <DiscoveredTvList
              tvs={discoveredTvs.filter(({ kind }) => !savedTv || kind === savedTv.kind)}
              onSelect={startPairing}
            />
          )}
          <TvAddressForm
            address={address}
            canChangeKind={!savedTv}
            discoveredTvs={discoveredTvs}
            onChange={setAddress}
            onSubmit={startPairing}
            onInvalidAddress={cancelPairing}
          />
          {hasNetworkAccess && hasBox && !savedTv && <CecTvOffer />}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
