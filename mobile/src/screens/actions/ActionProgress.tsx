import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { colors } from '../../theme';

const UPDATE_INTERVAL_MS = 1000;

/** A spinner with the seconds since it mounted. The agent reports no completed fraction. */
export function ActionProgress() {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTimeMs(UPDATE_INTERVAL_MS);
  const [startTimeMs] = useState(currentTimeMs);
  const seconds = Math.round((currentTimeMs - startTimeMs) / 1000);

  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size="small" color={colors.brand} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.seconds}>
        {t('actions.elapsedSeconds', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: 28, alignItems: 'center', gap: 2 },
  seconds: { fontVariant: ['tabular-nums'] },
});
