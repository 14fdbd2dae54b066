import type { ActionId } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useLiveState } from '../../hooks/useLiveState';
import { colors } from '../../theme';

const CLOCK_INTERVAL_MS = 1000;

/** A spinner with the seconds since the request. The agent reports no completed fraction. */
export function ActionProgress({ actionId }: { actionId: ActionId }) {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const sentAtMs = useLiveState(
    useActiveBox().id,
    ({ recentActions }) => recentActions.find(({ id }) => id === actionId)?.sentAtMs,
  );
  const elapsedMs = Math.max(0, currentTimeMs - (sentAtMs ?? currentTimeMs));

  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size="small" color={colors.brand} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.seconds}>
        {t('actions.elapsedSeconds', { seconds: Math.round(elapsedMs / 1000) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: 28, alignItems: 'center', gap: 2 },
  seconds: { fontVariant: ['tabular-nums'] },
});
