import { useTranslation } from 'react-i18next';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTvErrorToast, useTvState, useTvPowerOn } from '../../hooks/useTvs';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { canControlTv } from '../../services/tv/tvStatus';
import { TvAccessNotice } from '../tvs/TvAccessNotice';
import type { DeviceControls, TvKeyProps } from './remote.types';
import { buildTvKeys, TvExtras } from './TvKeys';
import type { RemoteSheets } from './useRemoteSelection';

export function useTvControls(
  tv: Tv,
  client: TvClient,
  openSheet: RemoteSheets['openSheet'],
): DeviceControls & { keyProps: TvKeyProps } {
  const { t } = useTranslation();
  const showErrorToast = useTvErrorToast(tv.kind);
  const state = useTvState(client, (tvState) => tvState);
  const { errorMessage } = useTvPowerOn(tv, client);
  const networkFault = usePhoneNetworkFault({ isEnabled: state.connection === 'unreachable' });
  const isDisabled = !canControlTv(state);
  const isMuted = state.isMuted === true;
  const keyProps: TvKeyProps = {
    supportedKeys: client.features.keys,
    isDisabled,
    onKeyPress: (key) => void client.pressKey(key).catch(showErrorToast),
  };

  function renderNotice() {
    if (networkFault === 'accessDenied') return <PhoneNetworkNotice />;
    if (state.accessError) return <TvAccessNotice tv={tv} error={state.accessError} />;
    return errorMessage === null ? null : <PowerOnFailureNotice tv={tv} message={errorMessage} />;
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

function PowerOnFailureNotice({ tv, message }: { tv: Tv; message: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const params = { tvId: tv.id };

  function getAction() {
    if (tv.kind === 'cec') return null;
    if (tv.kind === 'googletv' && tv.macAddresses.length === 0) {
      return {
        label: t('remote.tv.openDetails'),
        onPress: () => navigation.navigate('TvDetails', params),
      };
    }
    // A TV that is not found at a new IP address is unreachable, like one that is off.
    return { label: t('remote.tv.alreadyOn'), onPress: () => navigation.navigate('AddTv', params) };
  }

  const action = getAction();
  return (
    <NoticeCard icon="alert-triangle" title={t('remote.tv.turnOnFailed')} message={message}>
      {action && <Button {...action} variant="secondary" isCompact />}
    </NoticeCard>
  );
}
