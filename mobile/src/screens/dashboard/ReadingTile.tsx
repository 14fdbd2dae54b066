import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Sparkline } from '../../components/Sparkline';
import { UsageMeter } from '../../components/UsageMeter';
import { colors, radii, spacing } from '../../theme';
import type { ReadingTileModel } from './readingTiles';

interface Props {
  tile: ReadingTileModel;
  isStale: boolean;
  /** Puts the value beside the title, for a tile that spans the grid. */
  isInline: boolean;
  style: StyleProp<ViewStyle>;
}

export function ReadingTile({ tile, isStale, isInline, style }: Props) {
  const { t } = useTranslation();
  const { title, icon, value, unit, detail, sparkline, meterFraction } = tile;
  const color = isStale || value === undefined ? colors.textSecondary : tile.color;

  return (
    <Card accessible style={[styles.tile, isInline && styles.inlineTile, style]}>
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
          {sparkline && <Sparkline {...sparkline} color={color} />}
          {meterFraction !== undefined && (
            <UsageMeter fraction={meterFraction} label={title} color={color} />
          )}
        </View>
      )}
    </Card>
  );
}

export function ReadingTileSkeleton({ style }: Pick<Props, 'style'>) {
  return (
    <Card style={[styles.tile, style]}>
      <Skeleton style={styles.titleSkeleton} />
      <Skeleton style={styles.valueSkeleton} />
      <Skeleton style={styles.chartSkeleton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6, paddingVertical: 14, paddingHorizontal: 14 },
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
  titleSkeleton: { width: '45%', height: 14 },
  valueSkeleton: { width: '65%', height: 30, marginTop: spacing.xs },
  chartSkeleton: { height: 6, marginTop: spacing.gutter },
});
