import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { radii, sizes } from '../../theme';
import { keyStyles } from './keyStyles';
import type { RemoteKey } from './remote.types';

interface Props extends RemoteKey {
  isDisabled: boolean;
  style: StyleProp<ViewStyle>;
}

/** A part of the ring or the rocker. It calls `onPress` repeatedly while it is held. */
export function RepeatingKey({ icon, label, isDisabled, style, onPress }: Props) {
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
        <View style={[styles.highlight, keyStyles.centered, pressed && keyStyles.highlighted]}>
          <Icon name={icon} size={28} />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  highlight: { width: sizes.touchTarget, aspectRatio: 1, borderRadius: radii.pill },
});
