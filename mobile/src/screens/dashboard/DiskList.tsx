import type { Disk, DiskUsage } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PressableScale } from '../../components/PressableScale';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup, SkeletonLine } from '../../components/Skeleton';
import { UsageMeter } from '../../components/UsageMeter';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useHasLargeText } from '../../hooks/useWindowSize';
import { getLastTelemetry } from '../../services/polling/liveState';
import { colors, spacing } from '../../theme';
import { compareDisks, formatDiskName } from '../../utils/disks';
import { formatGigabytes } from '../../utils/formatSize';
import { useFocusedLiveState } from './useFocusedLiveState';

const NEARLY_FULL_FRACTION = 0.9;
const SKELETON_ROW_COUNT = 2;

interface Props {
  boxId: string;
  isStale: boolean;
}

export function DiskList({ boxId, isStale }: Props) {
  const { t } = useTranslation();
  // Undefined before the first poll, and null when the box could not read its disks.
  const disks = useFocusedLiveState(boxId, (state) => getLastTelemetry(state)?.disks);
  const unresponsiveDisks = useFocusedLiveState(
    boxId,
    (state) => getLastTelemetry(state)?.unresponsiveDisks,
  );
  const rows = [...(disks ?? []), ...(unresponsiveDisks ?? [])].sort(compareDisks);

  if (disks === undefined && isStale) return null;
  return (
    <>
      <SectionHeader title={t('dashboard.disks.title')} />
      {disks === undefined ? (
        <DiskListSkeleton />
      ) : (
        <ListGroup>
          {rows.map((disk) => (
            <DiskRow key={disk.mount} disk={disk} isStale={isStale} />
          ))}
          {rows.length === 0 && <ListRow title={t('dashboard.noReading')} isDisabled />}
        </ListGroup>
      )}
    </>
  );
}

function DiskRow({ disk, isStale }: { disk: Disk | DiskUsage; isStale: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const name = formatDiskName(disk);
  const usage = 'totalGb' in disk ? disk : null;
  const fraction = usage?.totalGb ? usage.usedGb / usage.totalGb : 0;
  const liveColor = !usage || fraction >= NEARLY_FULL_FRACTION ? colors.caution : colors.brand;
  const color = isStale ? colors.textSecondary : liveColor;

  return (
    <PressableScale
      accessibilityHint={t('storage.hint')}
      onPress={() => navigation.navigate('Storage', { mount: disk.mount })}
      style={styles.row}
    >
      <View style={styles.summary}>
        <Icon name="hard-drive" size={16} color={colors.textSecondary} />
        <View style={[styles.texts, !hasLargeText && styles.inlineTexts]}>
          <AppText variant="row" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {usage ? (
            <AppText variant="secondary">
              {t('dashboard.disks.free', {
                free: formatGigabytes(usage.totalGb - usage.usedGb),
                total: formatGigabytes(usage.totalGb),
              })}
            </AppText>
          ) : (
            <AppText variant="secondary" color={color}>
              {t('dashboard.disks.unresponsive')}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" size={16} color={colors.textSecondary} />
      </View>
      {usage && <UsageMeter fraction={fraction} label={name} color={color} />}
    </PressableScale>
  );
}

function DiskListSkeleton() {
  const hasLargeText = useHasLargeText();
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={!hasLargeText && styles.inlineTexts}>
              <SkeletonLine variant="row" width="25%" />
              <SkeletonLine variant="secondary" width="40%" />
            </View>
            <Skeleton style={styles.meterSkeleton} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  // The free space wraps below a long name instead of truncating it.
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
  meterSkeleton: { height: 6 },
});
