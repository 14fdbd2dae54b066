import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled = false }: Props) {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabledButton]}
    >
      <Icon name={icon} />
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
    borderColor: colors.border,
    backgroundColor: colors.divider,
  },
  disabledButton: { opacity: 0.4 },
});
