import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CautionText } from '../../components/CautionText';
import { EqualColumns } from '../../components/EqualColumns';
import { PurchaseButton } from '../../components/PurchaseButton';
import { UsageMeter } from '../../components/UsageMeter';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useEntitlementStore, usePurchase, usePurchaseTerms } from '../../hooks/useEntitlement';
import { TRIAL_DAY_COUNT } from '../../services/entitlement/entitlement.service';
import { applyOpacity, colors, spacing } from '../../theme';

const GRADIENT_COLORS = [
  applyOpacity(colors.brand, 0.2),
  applyOpacity(colors.violet, 0.04),
] as const;

export function EntitlementCard() {
  const { t } = useTranslation();
  const { distribution } = usePlatform().billing;
  const isUnlocked = useEntitlementStore((state) => state.isUnlocked);
  const remainingDays = useEntitlementStore((state) => state.remainingTrialDays);
  const purchase = usePurchase();
  const terms = usePurchaseTerms();
  const trialTitle =
    remainingDays > 0 ? t('purchase.daysLeft', { count: remainingDays }) : t('purchase.trialEnded');

  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.6 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.summary}>
        <AppLogo size={44} />
        <View style={styles.texts}>
          <AppText variant="subheading">
            {isUnlocked ? t('purchase.unlocked.title') : trialTitle}
          </AppText>
          <AppText variant="secondary">
            {isUnlocked ? t(`purchase.unlocked.${distribution}`) : terms}
          </AppText>
        </View>
      </View>
      {!isUnlocked && (
        <>
          <UsageMeter
            fraction={1 - remainingDays / TRIAL_DAY_COUNT}
            label={t('purchase.trialUsed')}
          />
          <EqualColumns>
            <PurchaseButton
              label={t('purchase.buy')}
              request="buyUnlock"
              purchase={purchase}
              isCompact
            />
            <PurchaseButton
              label={t('purchase.restore')}
              request="restorePurchase"
              purchase={purchase}
              isCompact
            />
          </EqualColumns>
          <CautionText message={purchase.outcomeMessage} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1, gap: 1 },
});
