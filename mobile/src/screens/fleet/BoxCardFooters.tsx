import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PairAgainButton } from '../../components/box/PairAgainButton';
import { WakeProgress } from '../../components/box/WakeProgress';
import { Button } from '../../components/Button';
import { CautionText } from '../../components/CautionText';
import { useLastSeenText } from '../../hooks/useLastSeenText';
import { usePhoneStore } from '../../hooks/useStores';
import { useWake } from '../../hooks/useWake';
import { spacing } from '../../theme';
import type { Box } from '../../types/box.types';

interface Props {
  box: Box;
}

export function UnreachableBoxFooter({ box }: Props) {
  const { t } = useTranslation();
  const lastSeenText = useLastSeenText(box.id);
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  const { startWake, startedAtMs, errorMessage } = useWake(box);
  const isWaking = startedAtMs !== null;

  return (
    <View style={styles.footer}>
      <View style={styles.message}>
        <AppText variant="secondary">{isWaking ? t('wake.progress') : lastSeenText}</AppText>
        {isWaking && <WakeProgress startedAtMs={startedAtMs} />}
        <CautionText message={errorMessage} />
      </View>
      {isOnLocalNetwork && (
        <Button
          label={t('wake.button')}
          variant="secondary"
          isCompact
          isLoading={isWaking}
          onPress={startWake}
        />
      )}
    </View>
  );
}

export function PairAgainFooter({ box, status }: Props & { status: 'revoked' | 'key_changed' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" style={styles.message}>
        {t(`box.${status}.title`)}
      </AppText>
      <PairAgainButton boxId={box.id} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingTop: 0,
  },
  message: { flex: 1, gap: spacing.sm },
});
