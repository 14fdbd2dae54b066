import { StyleSheet, type PressableProps } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useWindowSize';
import { applyOpacity, colors, radii, spacing } from '../theme';
import { FittedText } from './FittedText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Props extends Pick<
  PressableProps,
  'aria-label' | 'onPress' | 'onPressIn' | 'onPressOut' | 'onLongPress'
> {
  icon: IconName;
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Keeps the icons of a row level when one of its labels wraps. */
  isTopAligned?: boolean;
}

/** A flat remote-control key with an icon above its label. */
export function KeyTile({
  icon,
  label,
  isSelected,
  isDisabled = false,
  isTopAligned,
  ...pressableProps
}: Props) {
  const isNarrowWindow = useIsNarrowWindow();
  const color = isSelected ? colors.brand : colors.text;
  return (
    <PressableScale
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      // A second tap on a key with a state, such as Mute, would undo the first.
      isRepeatable={isSelected === undefined}
      style={[
        styles.key,
        isTopAligned && styles.topAlignedKey,
        isSelected && styles.selectedKey,
        isDisabled && styles.disabledKey,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={19} color={color} />
      <FittedText
        variant="caption"
        color={color}
        isCentered
        style={isNarrowWindow && styles.narrowLabel}
      >
        {label}
      </FittedText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    minHeight: 58,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.divider,
  },
  topAlignedKey: { justifyContent: 'flex-start', paddingVertical: spacing.sm },
  selectedKey: {
    borderColor: applyOpacity(colors.brand, 0.4),
    backgroundColor: applyOpacity(colors.brand, 0.12),
  },
  disabledKey: { opacity: 0.4 },
  // Four keys in a sheet are 59 pt wide each on a 320 pt phone.
  narrowLabel: { fontSize: 10, letterSpacing: -0.2 },
});
