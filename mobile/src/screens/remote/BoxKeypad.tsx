import type { SpecialKey } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { InputChannelNotice } from '../../components/box/InputChannelNotice';
import { EqualColumns } from '../../components/EqualColumns';
import { KeyTile } from '../../components/KeyTile';
import { useChannelStatus } from '../../hooks/useInputChannel';
import type { InputChannel } from '../../services/input/inputChannel';
import { spacing } from '../../theme';
import { DirectionRing, type RingKey } from './DirectionRing';

// These are keyboard keys, because a pad would take a player slot from a real controller.
const RING_KEYS: Record<RingKey, SpecialKey> = {
  up: 'ArrowUp',
  down: 'ArrowDown',
  left: 'ArrowLeft',
  right: 'ArrowRight',
  ok: 'Enter',
};

interface Props {
  channel: InputChannel;
}

export function BoxKeypad({ channel }: Props) {
  const { t } = useTranslation();
  const isDisabled = useChannelStatus(({ state }) => state !== 'connected');
  const keys = [
    { name: 'back', icon: 'corner-up-left', onPress: () => channel.pressKey('Esc') },
    { name: 'home', icon: 'home', onPress: () => channel.pressKey('Home') },
    { name: 'guide', icon: 'gamepad', onPress: () => channel.tapButton('GUIDE') },
    { name: 'quickAccess', icon: 'more-horizontal', onPress: () => channel.openQuickAccess() },
  ] as const;

  return (
    <>
      <BoxStatusBanner />
      <InputChannelNotice />
      <DirectionRing
        isDisabled={isDisabled}
        onKeyPress={(key) => channel.pressKey(RING_KEYS[key])}
      />
      <EqualColumns gap={spacing.sm}>
        {keys.map(({ name, ...keyProps }) => (
          <KeyTile
            key={name}
            label={t(`remote.keys.${name}`)}
            isDisabled={isDisabled}
            {...keyProps}
          />
        ))}
      </EqualColumns>
    </>
  );
}
