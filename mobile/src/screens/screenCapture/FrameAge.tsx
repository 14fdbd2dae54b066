import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StateIndicator } from '../../components/StateIndicator';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { colors, radii } from '../../theme';
import { formatTimeAgo } from '../../utils/formatTime';

const REFRESH_INTERVAL_MS = 500;
// A 4K capture in Game Mode takes about 3 s, so a frame reaches twice that age before the next.
const MAX_CURRENT_AGE_S = 6;

export function FrameAge({ capturedAtMs }: { capturedAtMs: number }) {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  const seconds = Math.max(1, Math.floor((currentTimeMs - capturedAtMs) / 1000));
  return (
    <View style={styles.badge}>
      <StateIndicator color={seconds <= MAX_CURRENT_AGE_S ? colors.positive : colors.caution} />
      <AppText variant="caption" style={styles.label}>
        {seconds < 60
          ? t('screenCapture.secondsAgo', { seconds })
          : formatTimeAgo(capturedAtMs, currentTimeMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  label: { fontVariant: ['tabular-nums'] },
});
