import type { BluetoothState } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CautionText } from '../../components/CautionText';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SheetSummary } from '../../components/SheetSummary';
import { colors, sizes, spacing } from '../../theme';
import { useBluetoothScan, type usePadCommand } from './useBluetooth';

interface Props {
  bluetooth: BluetoothState | undefined;
  pairing: ReturnType<typeof usePadCommand>;
  onClose: () => void;
}

export function PairControllerSheet({ bluetooth, pairing, onClose }: Props) {
  const { t } = useTranslation();
  const scan = useBluetoothScan();
  const { mutate, isPending, variables, errorMessage } = pairing;
  const isScanning = scan.isStarting || bluetooth?.isScanning === true;
  const discoveredPads = bluetooth?.pads.filter(({ isBonded }) => !isBonded) ?? [];
  // The pad that is being paired stays on screen even when the scan ends first.
  const pads = isPending ? [variables] : discoveredPads;

  return (
    <Sheet
      onClose={onClose}
      ignoresBackdropPress={isPending}
      footer={
        <Button
          label={t(isPending ? 'common.close' : 'common.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      }
    >
      <SheetSummary
        icon="bluetooth"
        title={t('controllers.pair.title')}
        message={t('controllers.pair.message')}
      />
      {pads.length > 0 && (
        <ListGroup>
          {pads.map((pad) => (
            <ListRow
              key={pad.address}
              title={pad.name}
              leading={<IconTile icon="gamepad" />}
              trailing={
                <Button
                  label={t('controllers.pair.button')}
                  accessibilityLabel={t('controllers.pair.label', { name: pad.name })}
                  isCompact
                  isLoading={isPending}
                  onPress={() => mutate(pad, { onSuccess: onClose })}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <CautionText message={scan.errorMessage ?? errorMessage} />
      {!isPending && scan.errorMessage === null && (
        <View style={styles.status}>
          {isScanning && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
          <AppText variant="secondary">
            {t(`controllers.scan.${isScanning ? 'running' : 'ended'}`)}
          </AppText>
        </View>
      )}
      {!isPending && !isScanning && (
        <Button
          label={t(scan.errorMessage ? 'common.retry' : 'controllers.scan.restart')}
          onPress={scan.restartScan}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
