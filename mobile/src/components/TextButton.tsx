import { StyleSheet } from 'react-native';
import { colors, sizes } from '../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export function TextButton({ label, onPress }: LabeledAction) {
  return (
    <PressableScale onPress={onPress} style={styles.button}>
      <AppText variant="label" color={colors.brand}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
