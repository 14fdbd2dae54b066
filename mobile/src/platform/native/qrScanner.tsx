import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { QrScanner, QrScannerViewProps } from '../platform.types';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

async function requestCameraPermission(): Promise<boolean> {
  // On Android a request pauses the activity even when it shows no prompt, so a caller that checks
  // again on foreground would loop.
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

function ScannerView({ onScan }: QrScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const qrScanner: QrScanner = { requestCameraPermission, ScannerView };
