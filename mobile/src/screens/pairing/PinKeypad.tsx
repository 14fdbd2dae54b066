import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { colors, radii, spacing } from '../../theme';

const TELEPHONE_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['paste', '0', 'delete'],
];
// Keeps every key in view at 320 x 568 pt and with large text.
const WIDE_ROWS = [
  ['1', '2', '3', '4', '5', 'delete'],
  ['6', '7', '8', '9', '0', 'paste'],
];
// In points, divided by the font scale.
const TELEPHONE_ROWS_MIN_WINDOW_HEIGHT = 660;
const ROUND_KEY_MIN_WINDOW_HEIGHT = 780;

type KeyShape = 'round' | 'short' | 'narrow';

function getKeyShape(windowHeight: number, isCompact: boolean): KeyShape {
  if (windowHeight < TELEPHONE_ROWS_MIN_WINDOW_HEIGHT) return 'narrow';
  return isCompact || windowHeight < ROUND_KEY_MIN_WINDOW_HEIGHT ? 'short' : 'round';
}

interface Props {
  isDisabled: boolean;
  /** Avoids the tall round keys, to leave room for a notice. */
  isCompact: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onPaste: () => void;
}

export function PinKeypad({ isDisabled, isCompact, onDigit, onDelete, onPaste }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const shape = getKeyShape(height / fontScale, isCompact);

  function renderKey(key: string) {
    const keyProps = { isDisabled, shape };
    if (key === 'paste') {
      const label = t('pairing.pin.paste');
      return <PinKey key={key} label={label} icon="clipboard" {...keyProps} onPress={onPaste} />;
    }
    if (key === 'delete') {
      const label = t('pairing.pin.deleteDigit');
      return <PinKey key={key} label={label} icon="delete" {...keyProps} onPress={onDelete} />;
    }
    return <PinKey key={key} label={key} {...keyProps} onPress={() => onDigit(key)} />;
  }

  return (
    <View style={[styles.keypad, isDisabled && styles.disabledKeypad]}>
      {(shape === 'narrow' ? WIDE_ROWS : TELEPHONE_ROWS).map((keys) => (
        <View key={keys[0]} style={[styles.row, shape === 'narrow' && styles.wideRow]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

interface KeyProps {
  label: string;
  /** Shown instead of `label`. */
  icon?: IconName;
  isDisabled: boolean;
  shape: KeyShape;
  onPress: () => void;
}

function PinKey({ label, icon, isDisabled, shape, onPress }: KeyProps) {
  return (
    <PressableScale
      isRepeatable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.key, keyShapeStyles[shape]]}
    >
      {icon ? <Icon name={icon} size={22} /> : <AppText style={styles.digit}>{label}</AppText>}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  keypad: { marginTop: 'auto', gap: 10 },
  disabledKeypad: { opacity: 0.4 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  wideRow: { gap: spacing.xs },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.key,
  },
  digit: { fontSize: 26, lineHeight: 30, fontWeight: '500' },
});

const keyShapeStyles = StyleSheet.create({
  round: { width: 68, height: 68 },
  short: { width: 76, height: 46 },
  narrow: { flex: 1, aspectRatio: 1, maxWidth: 68 },
});
