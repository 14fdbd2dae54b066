import type { StorageListing } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, radii, spacing } from '../../theme';
import { BYTES_PER_GB, formatGigabytes } from '../../utils/formatSize';

interface Props {
  listing: StorageListing;
  shaderCacheBytes: number;
}

export function DiskUsageCard({ listing: { disk, games }, shaderCacheBytes }: Props) {
  const { t } = useTranslation();
  const gamesGb = games.reduce((totalBytes, game) => totalBytes + game.sizeBytes, 0) / BYTES_PER_GB;
  const shadersGb = shaderCacheBytes / BYTES_PER_GB;
  // On a compressed filesystem the files can exceed the used space, and `other` is then omitted.
  const categories = (
    [
      { id: 'games', sizeGb: gamesGb, color: colors.brand },
      { id: 'shaders', sizeGb: shadersGb, color: colors.orange },
      { id: 'other', sizeGb: disk.usedGb - gamesGb - shadersGb, color: colors.textSecondary },
    ] as const
  ).filter(({ sizeGb }) => sizeGb > 0);

  return (
    <Card accessible style={styles.card}>
      <View style={styles.headline}>
        <AppText variant="reading">{formatGigabytes(disk.totalGb - disk.usedGb)}</AppText>
        <AppText variant="secondary">
          {t('storage.freeOf', { total: formatGigabytes(disk.totalGb) })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.usedPart, { width: `${(100 * disk.usedGb) / (disk.totalGb || 1)}%` }]}>
          {categories.map(({ id, sizeGb, color }) => (
            <View key={id} style={{ flexGrow: sizeGb, backgroundColor: color }} />
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        {categories.map(({ id, sizeGb, color }) => (
          <View key={id} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="secondary">
              {t(`storage.categories.${id}`, { size: formatGigabytes(sizeGb) })}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  track: { height: 12, borderRadius: radii.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  usedPart: { height: '100%', flexDirection: 'row', gap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
