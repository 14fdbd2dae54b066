import { ActivityIndicator, StyleSheet, type PressableProps } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, sizes } from '../../../theme';

export const KEY_GAP_PT = 5;
export const KEY_MAX_FONT_SCALE = 1.3;

interface Props extends Pick<
  PressableProps,
  'onPress' | 'onPressOut' | 'onLongPress' | 'delayLongPress'
> {
  label: string;
  /** Drawn instead of `label`. */
  icon?: IconName;
  /** Makes the key a switch with this state. */
  isOn?: boolean;
  isPrimary?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** True by default. */
  isRepeatable?: boolean;
}

export function KeyCap({
  label,
  icon,
  isOn,
  isPrimary = false,
  isBusy = false,
  isDisabled = false,
  ...pressableProps
}: Props) {
  const isFilled = isOn ?? isPrimary;
  const color = isFilled ? colors.textOnAccent : colors.text;
  return (
    <PressableScale
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isDisabled}
      isRepeatable
      style={[styles.key, isFilled && styles.filledKey, isDisabled && styles.disabledKey]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={color} />}
      {!icon && (
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={KEY_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.key,
  },
  filledKey: { borderColor: colors.brand, backgroundColor: colors.brand },
  disabledKey: { opacity: 0.4 },
  label: { fontSize: 13 },
});
