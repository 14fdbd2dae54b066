import { useTranslation } from 'react-i18next';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ListGroup } from '../../components/ListGroup';
import { TvRow } from '../../components/TvRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import type { Tv } from '../../services/tv/tv.types';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { DiscoveredTvList } from '../tvs/DiscoveredTvList';
import { TvPairingErrorNotice } from '../tvs/TvPairingErrorNotice';
import { TvPairingProgress } from '../tvs/TvPairingProgress';
import { useTvPairing } from '../tvs/useTvPairing';
import { useTvOffers } from './useTvOffers';

export function TvOfferScreen({ navigation }: RootScreenProps<'TvOffer'>) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const { tvsStore } = useAppRuntime();
  const { unlinkedTvs, unpairedTvs } = useTvOffers();
  const hasNetworkAccess = usePhoneNetworkFault() === null;

  const { mutate: linkToBox } = useSaveMutation(async ({ id: tvId }: Tv) => {
    const { linkTv, tvClients } = tvsStore.getState();
    await linkTv(tvId, { linkedBoxId: box.id, linkedInputId: null });
    if (tvClients[tvId]?.features.canSelectInput) navigation.replace('ConfirmTvInput', { tvId });
    else navigation.replace('Readiness');
  });
  const { target, step, error, startPairing, cancelPairing } = useTvPairing(undefined, linkToBox);

  if (target && step) {
    return (
      <ScreenFrame isNarrow>
        <ScreenScrollView>
          <TvPairingProgress target={target} step={step} onCancel={cancelPairing} />
        </ScreenScrollView>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame isNarrow>
      <ScreenScrollView>
        <HeroHeading
          graphic={<IconTile icon="tv" color={colors.violet} shape="large" />}
          title={t('boxSetup.offer.title')}
          message={t('boxSetup.offer.message', { name: box.name })}
        />
        <PhoneNetworkNotice />
        {hasNetworkAccess && target && error && (
          <TvPairingErrorNotice error={error} target={target} onRetry={startPairing} />
        )}
        {unlinkedTvs.length > 0 && (
          <ListGroup>
            {unlinkedTvs.map((tv) => (
              <TvRow key={tv.id} tv={tv} onPress={() => linkToBox(tv)} />
            ))}
          </ListGroup>
        )}
        {hasNetworkAccess && <DiscoveredTvList tvs={unpairedTvs} onSelect={startPairing} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('boxSetup.skip')}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
