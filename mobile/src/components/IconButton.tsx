import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, shadows, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  /** Makes the button a switch with this state. */
  isOn?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  isRepeatable,
  isOn,
}: Props) {
  return (
    <PressableScale
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, isOn && styles.activeButton, isDisabled && styles.disabledButton]}
    >
      <Icon name={icon} color={isOn ? colors.brand : colors.text} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.fill,
    boxShadow: shadows.litEdge,
  },
  activeButton: { borderColor: colors.brand, backgroundColor: applyOpacity(colors.brand, 0.17) },
  disabledButton: { opacity: 0.4 },
});
