import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CautionText } from '../../components/CautionText';
import { Icon } from '../../components/Icon';
import { colors, spacing } from '../../theme';

interface Props {
  isPairing: boolean;
  errorMessage: string | null;
}

/** One line that keeps its height when empty, so the keypad does not move under a finger. */
export function PairingStatus({ isPairing, errorMessage }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {isPairing && (
        <>
          <ActivityIndicator aria-hidden size="small" color={colors.brand} />
          <AppText variant="label">{t('pairing.inProgress')}</AppText>
        </>
      )}
      {errorMessage !== null && (
        <>
          <Icon name="alert-triangle" size={16} color={colors.danger} />
          <AppText role="alert" variant="label" color={colors.danger} style={styles.message}>
            {errorMessage}
          </AppText>
        </>
      )}
    </View>
  );
}

export function LastAttemptNotice() {
  const { t } = useTranslation();
  return <CautionText message={t('pairing.lastAttempt')} />;
}

const styles = StyleSheet.create({
  line: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  message: { flexShrink: 1 },
});
