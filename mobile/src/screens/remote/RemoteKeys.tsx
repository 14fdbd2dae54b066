import {
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MAX_TILE_FONT_SCALE } from '../../components/AppText';
import { FittedText } from '../../components/FittedText';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme';
import type { RemoteKey } from './remote.types';

/** Shared by the ring, the rocker and the round keys. */
export const keyStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.key,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  highlighted: { backgroundColor: applyOpacity(colors.brand, 0.2) },
  disabled: { opacity: 0.4 },
});

interface RoundKeyProps extends RemoteKey {
  showsLabel?: boolean;
  isSelected?: boolean;
  isDisabled: boolean;
}

/** A key in a row. Its touch target is its whole column, not only the circle. */
export function RoundKey({
  icon,
  label,
  showsLabel,
  isSelected,
  isDisabled,
  onPress,
}: RoundKeyProps) {
  const diameter = showsLabel ? 56 : 48;
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      // A second tap on a key with a state, such as Mute, would undo the first.
      isRepeatable={isSelected === undefined}
      onPress={onPress}
      style={[styles.column, isDisabled && keyStyles.disabled]}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              keyStyles.surface,
              keyStyles.centered,
              { width: diameter, height: diameter },
              (pressed || isSelected) && keyStyles.highlighted,
            ]}
          >
            <Icon name={icon} size={21} color={isSelected ? colors.brand : colors.text} />
          </View>
          {showsLabel && (
            <FittedText
              variant="secondary"
              isCentered
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </FittedText>
          )}
        </>
      )}
    </PressableScale>
  );
}

interface RepeatingKeyProps extends RemoteKey {
  isDisabled: boolean;
  style: StyleProp<ViewStyle>;
}

/** A part of the ring or the rocker. It calls `onPress` repeatedly while it is held. */
export function RepeatingKey({ icon, label, isDisabled, style, onPress }: RepeatingKeyProps) {
  const pressProps = useRepeatingPress(onPress, isDisabled);
  return (
    <PressableScale
      isRepeatable
      aria-label={label}
      disabled={isDisabled}
      style={[keyStyles.centered, style]}
      {...pressProps}
    >
      {({ pressed }) => (
        <View style={[styles.circle, keyStyles.centered, pressed && keyStyles.highlighted]}>
          <Icon name={icon} size={28} />
        </View>
      )}
    </PressableScale>
  );
}

interface IconKeyProps extends Omit<PressableProps, 'style' | 'disabled'> {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

/** A key without a frame, for a row of keys inside a card. */
export function IconKey({
  icon,
  label,
  isHighlighted,
  isDisabled,
  ...pressableProps
}: IconKeyProps) {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      // A second tap on a key with a state, such as Pause, would undo the first.
      isRepeatable={isHighlighted === undefined}
      style={[
        styles.circle,
        keyStyles.centered,
        isHighlighted && keyStyles.highlighted,
        isDisabled && keyStyles.disabled,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} color={isHighlighted ? colors.brand : colors.text} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  label: { fontSize: 12, lineHeight: 16 },
  circle: { width: sizes.touchTarget, aspectRatio: 1, borderRadius: radii.pill },
});
