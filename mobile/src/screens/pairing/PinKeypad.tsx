import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { colors, radii, spacing } from '../../theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const ROUND_KEY_MIN_WINDOW_HEIGHT = 780;

interface Props {
  isDisabled: boolean;
  /** Uses short keys at any window height, to leave room for a notice. */
  isCompact: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onPaste: () => void;
}

export function PinKeypad({ isDisabled, isCompact, onDigit, onDelete, onPaste }: Props) {
  const { t } = useTranslation();
  const isShortWindow = useWindowDimensions().height < ROUND_KEY_MIN_WINDOW_HEIGHT;
  const keyProps = { isDisabled, isShort: isCompact || isShortWindow };
  return (
    <View style={[styles.keypad, isDisabled && styles.disabledKeypad]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map((digit) => (
            <PinKey key={digit} label={digit} {...keyProps} onPress={() => onDigit(digit)} />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <PinKey label={t('pairing.pin.paste')} icon="clipboard" {...keyProps} onPress={onPaste} />
        <PinKey label="0" {...keyProps} onPress={() => onDigit('0')} />
        <PinKey
          label={t('pairing.pin.deleteDigit')}
          icon="delete"
          {...keyProps}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

interface KeyProps {
  label: string;
  /** Shown instead of `label`. */
  icon?: IconName;
  isDisabled: boolean;
  isShort: boolean;
  onPress: () => void;
}

function PinKey({ label, icon, isDisabled, isShort, onPress }: KeyProps) {
  return (
    <PressableScale
      isRepeatable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.key, isShort && styles.shortKey]}
    >
      {icon ? <Icon name={icon} size={22} /> : <AppText style={styles.digit}>{label}</AppText>}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  keypad: { marginTop: 'auto', gap: 10 },
  disabledKeypad: { opacity: 0.4 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  key: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.key,
  },
  shortKey: { width: 76, height: 46 },
  digit: { fontSize: 26, lineHeight: 30, fontWeight: '500' },
});
