import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { Skeleton, SkeletonLine } from '../../components/Skeleton';
import { Sparkline } from '../../components/Sparkline';
import { UsageMeter } from '../../components/UsageMeter';
import { useIsTablet } from '../../hooks/useWindowSize';
import { colors, radii, spacing } from '../../theme';
import { SPARKLINE_HEIGHT } from '../../utils/sparklinePath';
import type { ReadingTileModel } from './readingTiles';

const TABLET_SPARKLINE_HEIGHT = 84;

interface Props {
  tile: ReadingTileModel;
  isStale: boolean;
  /** Puts the value beside the title, for a tile that spans the grid. */
  isInline: boolean;
}

export function ReadingTile({ tile, isStale, isInline }: Props) {
  const { t } = useTranslation();
  const { title, icon, value, unit, detail, sparkline, meterFraction } = tile;
  const sparklineHeight = useSparklineHeight();
  const color = isStale || value === undefined ? colors.textSecondary : tile.color;

  return (
    <Card accessible style={[styles.tile, isInline && styles.inlineTile]}>
      <View style={styles.titleLine}>
        <Icon name={icon} size={16} color={color} />
        <FittedText variant="secondary">{title}</FittedText>
      </View>
      {value === undefined ? (
        <AppText variant="row" color={colors.textSecondary}>
          {t('dashboard.noReading')}
        </AppText>
      ) : (
        <View style={styles.valueLine}>
          <FittedText
            variant={isInline ? 'heading' : 'reading'}
            color={isStale ? colors.textSecondary : undefined}
          >
            {value}
          </FittedText>
          {unit !== undefined && (
            <AppText variant="secondary" style={styles.unit}>
              {unit}
            </AppText>
          )}
          <AppText variant="secondary" style={styles.detail}>
            {detail}
          </AppText>
        </View>
      )}
      {(sparkline ?? meterFraction) !== undefined && (
        <View style={styles.chart}>
          {sparkline && <Sparkline {...sparkline} height={sparklineHeight} color={color} />}
          {meterFraction !== undefined && (
            <UsageMeter fraction={meterFraction} label={title} color={color} />
          )}
        </View>
      )}
    </Card>
  );
}

export function ReadingTileSkeleton({ hasSparkline }: { hasSparkline: boolean }) {
  const height = useSparklineHeight();
  return (
    <Card style={styles.tile}>
      <SkeletonLine variant="secondary" width="45%" />
      <SkeletonLine variant="reading" width="65%" />
      <Skeleton style={hasSparkline ? { height } : styles.meterSkeleton} />
    </Card>
  );
}

function useSparklineHeight(): number {
  return useIsTablet() ? TABLET_SPARKLINE_HEIGHT : SPARKLINE_HEIGHT;
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, gap: 6, paddingVertical: 14, paddingHorizontal: 14 },
  inlineTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.list,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueLine: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  unit: { fontWeight: '500', marginRight: spacing.xs },
  detail: { fontWeight: '500', fontVariant: ['tabular-nums'] },
  chart: { marginTop: 'auto' },
  meterSkeleton: { height: 6 },
});
