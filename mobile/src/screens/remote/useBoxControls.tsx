import type { SpecialKey } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { InputChannelNotice } from '../../components/box/InputChannelNotice';
import { PAD_ICONS } from '../../components/Icon';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useChannelStatus, useInputChannel } from '../../hooks/useInputChannel';
import { getChannelFault } from '../../services/input/channelStatus';
import { BoxSoundCard } from './BoxSoundCard';
import type { BoxControls, RingKey } from './remote.types';
import { useMedia, type BoxAudio } from './useBoxSound';

// These are keyboard keys, because a pad would take a player slot from a real controller.
const RING_KEYS: Record<RingKey, SpecialKey> = {
  up: 'ArrowUp',
  down: 'ArrowDown',
  left: 'ArrowLeft',
  right: 'ArrowRight',
  ok: 'Enter',
};

export function useBoxControls(audio: BoxAudio, onChooseOutput: () => void): BoxControls {
  const { t } = useTranslation();
  const { id } = useActiveBox();
  const channel = useInputChannel();
  const media = useMedia();
  const isAvailable = useIsBoxAvailable();
  const isConnected = useChannelStatus(({ state }) => state === 'connected');
  const channelFault = useChannelStatus(getChannelFault);
  const channelNotice = channelFault === null ? null : <InputChannelNotice />;
  // The channel's notice already states why the volume cannot be read.
  const hasSoundCard = isAvailable && !(channelFault === 'noResponse' && audio.hasLoadFailed);

  return {
    id,
    isAvailable,
    keypad: {
      isDisabled: !isConnected,
      onRingKey: (key) => channel.pressKey(RING_KEYS[key]),
      keys: [
        {
          icon: 'corner-up-left',
          label: t('remote.keys.back'),
          onPress: () => channel.pressKey('Esc'),
        },
        { icon: 'home', label: t('remote.keys.home'), onPress: () => channel.pressKey('Home') },
        {
          icon: PAD_ICONS.GUIDE,
          label: t('remote.keys.guide'),
          onPress: () => channel.tapButton('GUIDE'),
        },
        {
          icon: PAD_ICONS.quickMenu,
          label: t('remote.keys.quickMenu'),
          onPress: () => channel.openQuickAccess(),
        },
      ],
    },
    volume: {
      device: 'box',
      level: audio.levelPct,
      isMuted: audio.isMuted,
      isDisabled: !audio.audioState?.volume,
      onStep: audio.stepVolume,
      onToggleMute: audio.toggleMute,
    },
    notice: isAvailable ? channelNotice : <BoxStatusBanner />,
    extras: hasSoundCard ? (
      <BoxSoundCard audio={audio} media={media} onChooseOutput={onChooseOutput} />
    ) : null,
    extrasLabel: t('remote.extras.box'),
    extrasIcon: 'music',
  };
}
