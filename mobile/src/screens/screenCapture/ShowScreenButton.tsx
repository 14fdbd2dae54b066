import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { colors, sizes, spacing } from '../../theme';

interface Props {
  onPress: () => void;
  hasLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ShowScreenButton({ onPress, hasLabel = true, style }: Props) {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={t('screenCapture.show')}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name="image" size={18} color={colors.brand} />
      {hasLabel && (
        <AppText variant="label" color={colors.brand}>
          {t('screenCapture.show')}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
