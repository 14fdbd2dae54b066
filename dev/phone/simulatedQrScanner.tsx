import { Button } from '@armrest/mobile/src/components/Button';
import type { QrScanner, QrScannerViewProps } from '@armrest/mobile/src/platform/platform.types';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PhoneConditionsStore } from './phoneConditions';

export function createSimulatedQrScanner(conditions: PhoneConditionsStore): QrScanner {
  function ScannerView({ onScan }: QrScannerViewProps) {
    const visibleQrCodes = useStore(conditions, (state) => state.visibleQrCodes);
    return (
      <View style={styles.camera}>
        {visibleQrCodes.map(({ label, text }) => (
          <Button
            key={label}
            label={label}
            icon="camera"
            variant="secondary"
            isCompact
            onPress={() => onScan(text)}
          />
        ))}
      </View>
    );
  }

  return {
    requestCameraPermission: () => Promise.resolve(!conditions.getState().isCameraDenied),
    ScannerView,
  };
}

const styles = StyleSheet.create({
  camera: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
