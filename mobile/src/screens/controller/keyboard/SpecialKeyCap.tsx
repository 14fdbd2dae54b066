import { BASIC_KEYS, type SpecialKey } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { useRepeatingPress } from '../../../hooks/useRepeatingPress';
import { KeyCap } from './KeyCap';
import { useAvailableKeys, useRemoteKeyboard } from './useRemoteKeyboard';

export const ARROW_KEYS = ['ArrowLeft', 'ArrowUp', 'ArrowDown', 'ArrowRight'] as const;
const REPEATING_KEYS: SpecialKey[] = [...ARROW_KEYS, 'Backspace', 'Delete', 'PageUp', 'PageDown'];

const KEY_ICONS: Partial<Record<SpecialKey, IconName>> = {
  Backspace: 'delete',
  Enter: 'corner-down-left',
  ArrowLeft: 'arrow-left',
  ArrowUp: 'arrow-up',
  ArrowDown: 'arrow-down',
  ArrowRight: 'arrow-right',
};

interface Props {
  name: SpecialKey;
}

export function SpecialKeyCap({ name }: Props) {
  const { t } = useTranslation();
  const keyboard = useRemoteKeyboard();
  const availableKeys = useAvailableKeys();
  const isBasicKey = BASIC_KEYS.some((key) => key === name);
  const isDisabled = isBasicKey ? availableKeys === 'none' : availableKeys !== 'all';
  const pressKey = () => keyboard.pressKey(name);
  const repeatingPressProps = useRepeatingPress(pressKey, isDisabled);

  return (
    <KeyCap
      label={t(`controller.keyboard.keys.${name}`)}
      icon={KEY_ICONS[name]}
      isDisabled={isDisabled}
      {...(REPEATING_KEYS.includes(name) ? repeatingPressProps : { onPress: pressKey })}
    />
  );
}
