import type { BluetoothPad, BluetoothState } from '@armrest/shared';
import { useState } from 'react';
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
import { useBluetoothScan, usePadCommand } from './useBluetooth';

interface Props {
  bluetooth: BluetoothState | undefined;
  onClose: () => void;
}

export function PairControllerSheet({ bluetooth, onClose }: Props) {
  const { t } = useTranslation();
  const scan = useBluetoothScan();
  const [pairingError, setPairingError] = useState<string | null>(null);
  const { mutate, isPending, variables } = usePadCommand('pair', setPairingError);
  const isScanning = scan.isStarting || bluetooth?.isScanning === true;
  const discoveredPads = bluetooth?.pads.filter(({ isBonded }) => !isBonded) ?? [];
  // The pad that is being paired stays on screen even when the scan ends first.
  const pads = isPending ? [variables] : discoveredPads;

  function pairPad(pad: BluetoothPad) {
    setPairingError(null);
    mutate(pad, { onSuccess: onClose });
  }

  return (
    <Sheet onClose={onClose} ignoresBackdropPress={isPending}>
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
                  onPress={() => pairPad(pad)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <CautionText message={scan.errorMessage ?? pairingError} />
      {!isPending && scan.errorMessage === null && (
        <View style={styles.status}>
          {isScanning && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
          <AppText variant="secondary">
            {t(`controllers.scan.${isScanning ? 'running' : 'ended'}`)}
          </AppText>
        </View>
      )}
      {!isPending && !isScanning && (
        <Button label={t('controllers.scan.restart')} onPress={scan.restartScan} />
      )}
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={isPending}
        onPress={onClose}
      />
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
