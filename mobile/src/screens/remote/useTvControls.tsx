import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTvErrorToast, useTvState } from '../../hooks/useTvs';
import { useTvPowerOn } from '../../hooks/useWake';
import { describeTvError } from '../../services/tv/describeTvError';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { canControlTv } from '../../services/tv/tvStatus';
import type { DeviceControls, TvKeyProps } from './remote.types';
import { TvExtras } from './TvExtras';
import { buildTvKeys } from './tvKeys';
import { TvNotice } from './TvNotice';
import type { RemoteSheets } from './useRemoteSheets';

export function useTvControls(
  tv: Tv,
  client: TvClient,
  openSheet: RemoteSheets['openSheet'],
): DeviceControls & { keyProps: TvKeyProps } {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showErrorToast = useTvErrorToast(tv.kind);
  const state = useTvState(client, (tvState) => tvState);
  const { errorMessage } = useTvPowerOn(tv, client);
  const isDisabled = !canControlTv(state);
  const isMuted = state.isMuted === true;
  const keyProps: TvKeyProps = {
    supportedKeys: client.features.keys,
    isDisabled,
    onKeyPress: (key) => void client.pressKey(key).catch(showErrorToast),
  };

  function renderNotice() {
    const openPairing = () => navigation.navigate('AddTv', { tvId: tv.id });
    const openDetails = () => navigation.navigate('TvDetails', { tvId: tv.id });
    const { accessError } = state;
    if (accessError) {
      const action =
        accessError.errorCode === 'pairing_required'
          ? { label: t('tv.pairAgain'), onPress: openPairing }
          : { label: t('tv.details.review'), onPress: openDetails };
      return <TvNotice message={describeTvError(accessError, tv.kind)} action={action} />;
    }
    if (errorMessage === null) return null;
    // A TV that is not found at a new IP address is unreachable, like one that is off.
    const pairAgain = { label: t('remote.tv.alreadyOn'), onPress: openPairing };
    return <TvNotice message={errorMessage} action={tv.kind === 'cec' ? undefined : pairAgain} />;
  }

  const notice = renderNotice();
  return {
    keyProps,
    keypad: {
      isDisabled,
      onRingKey: keyProps.onKeyPress,
      keys: buildTvKeys(['back', 'home', 'info'], keyProps),
      compactKeys: buildTvKeys(['back', 'home', 'play', 'pause'], keyProps),
    },
    volume: {
      device: 'tv',
      level: isDisabled ? null : state.volume,
      isMuted,
      isDisabled,
      onStep: (direction) => void client.stepVolume(direction).catch(showErrorToast),
      onToggleMute: () => void client.setMute(!isMuted).catch(showErrorToast),
    },
    notice,
    extras: notice ? null : (
      <TvExtras
        {...keyProps}
        hasApps={state.apps.length > 0}
        canSendText={client.features.canSendText}
        onOpenSheet={openSheet}
      />
    ),
    extrasLabel: t('remote.extras.tv'),
    extrasIcon: 'more-horizontal',
  };
}
