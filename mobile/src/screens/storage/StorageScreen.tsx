import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useHasCapability } from '../../hooks/useHasCapability';
import { useLiveState } from '../../hooks/useLiveState';
import { getLastTelemetry } from '../../services/polling/liveState';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { compareDisks, formatDiskName } from '../../utils/disks';
import { DiskContents } from './DiskContents';

// More segments would not fit a phone. The Dashboard lists every disk.
const MAX_SEGMENT_COUNT = 4;

export function StorageScreen({ navigation, route }: RootScreenProps<'Storage'>) {
  const { t } = useTranslation();
  const hasStorageCapability = useHasCapability('storage');
  const boxId = useActiveBox().id;
  const responsiveDisks = useLiveState(boxId, (state) => getLastTelemetry(state)?.disks);
  const unresponsiveDisks = useLiveState(
    boxId,
    (state) => getLastTelemetry(state)?.unresponsiveDisks,
  );
  const disks = [...(responsiveDisks ?? []), ...(unresponsiveDisks ?? [])].sort(compareDisks);
  const mount = route.params?.mount;
  const selectedDisk = disks.find((disk) => (mount ? disk.mount === mount : disk.role === 'home'));

  function getTitle(): string {
    if (!selectedDisk) return t('storage.title');
    const name = formatDiskName(selectedDisk);
    return selectedDisk.role === 'sd-card' ? name : t('storage.diskTitle', { name });
  }

  const hasDiskPicker =
    hasStorageCapability && disks.length > 1 && disks.length <= MAX_SEGMENT_COUNT;
  return (
    <ScreenFrame isNarrow>
      <StackHeader title={getTitle()} />
      {hasDiskPicker && selectedDisk && (
        <View style={styles.diskPicker}>
          <SegmentedControl
            segments={disks.map((disk) => ({ value: disk.mount, label: formatDiskName(disk) }))}
            selectedValue={selectedDisk.mount}
            onSelect={(selectedMount) => navigation.setParams({ mount: selectedMount })}
          />
        </View>
      )}
      {hasStorageCapability ? (
        <DiskContents key={mount} mount={mount} />
      ) : (
        <ScreenScrollView>
          <BoxStatusBanner />
          <UpdateAgentNotice message={t('storage.needsNewerAgent')} />
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  diskPicker: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
