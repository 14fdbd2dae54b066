import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { GameCover } from '../../components/GameCover';
import { Skeleton, SkeletonLine } from '../../components/Skeleton';
import { useLiveState } from '../../hooks/useLiveState';
import { radii, spacing } from '../../theme';
import { formatElapsedTime } from '../../utils/formatTime';

interface Props {
  boxId: string;
}

/** What a box is playing, with its battery level and CPU temperature. */
export function BoxActivity({ boxId }: Props) {
  const { t } = useTranslation();
  const telemetry = useLiveState(boxId, (state) => state.telemetry);
  if (!telemetry) {
    return (
      <View style={styles.skeletonRow}>
        <SkeletonLine variant="secondary" width="40%" />
        <Skeleton style={styles.chipSkeleton} />
      </View>
    );
  }
  const { nowPlaying, batteryPct, isCharging, cpuTempC, at } = telemetry;

  return (
    <View style={styles.row}>
      {nowPlaying ? (
        <>
          <GameCover boxId={boxId} {...nowPlaying} isThumbnail style={styles.cover} />
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={1}>
              {nowPlaying.title}
            </AppText>
            <AppText variant="secondary">
              {t('fleet.playingFor', {
                duration: formatElapsedTime(dayjs(at).diff(nowPlaying.startedAt, 'second')),
              })}
            </AppText>
          </View>
        </>
      ) : (
        <AppText variant="secondary" style={styles.texts}>
          {t('fleet.nothingPlaying')}
        </AppText>
      )}
      {batteryPct !== null && (
        <Chip
          icon={isCharging ? 'battery-charging' : 'battery'}
          aria-label={t('fleet.batteryLevel', { percent: batteryPct })}
          label={t('common.percent', { value: batteryPct })}
        />
      )}
      {cpuTempC !== null && <Chip label={t('common.celsius', { value: Math.round(cpuTempC) })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cover: { width: 28, marginRight: spacing.xs, borderRadius: 6 },
  texts: { flex: 1 },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chipSkeleton: { width: 56, height: 28, borderRadius: radii.pill },
});
