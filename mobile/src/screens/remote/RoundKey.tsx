import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { colors, spacing } from '../../theme';
import { keyStyles } from './keyStyles';
import type { RemoteKey } from './remote.types';

interface Props extends RemoteKey {
  showsLabel?: boolean;
  isSelected?: boolean;
  isDisabled: boolean;
}

/** A key in a row. Its touch target is its whole column, not only the circle. */
export function RoundKey({ icon, label, showsLabel, isSelected, isDisabled, onPress }: Props) {
  const diameter = showsLabel ? 56 : 48;
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      // A second tap on a key with a state, such as Mute, would undo the first.
      isRepeatable={isSelected === undefined}
      onPress={onPress}
      style={[styles.key, isDisabled && keyStyles.disabled]}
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
            <AppText
              variant="secondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {label}
            </AppText>
          )}
        </>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', gap: spacing.xs },
  label: { fontSize: 12, lineHeight: 16 },
});
