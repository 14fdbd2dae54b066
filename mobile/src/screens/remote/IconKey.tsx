import { StyleSheet, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { applyOpacity, colors, radii, sizes } from '../../theme';

interface Props extends Omit<PressableProps, 'style' | 'disabled'> {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

/** A key without a frame, for a row of keys inside a card. */
export function IconKey({ icon, label, isHighlighted, isDisabled, ...pressableProps }: Props) {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      // A second tap on a key with a state, such as Pause, would undo the first.
      isRepeatable={isHighlighted === undefined}
      style={[styles.key, isHighlighted && styles.highlightedKey, isDisabled && styles.disabledKey]}
      {...pressableProps}
    >
      <Icon name={icon} color={isHighlighted ? colors.brand : colors.text} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  key: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  highlightedKey: { backgroundColor: applyOpacity(colors.brand, 0.17) },
  disabledKey: { opacity: 0.4 },
});
