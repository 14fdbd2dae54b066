import { fakeCameraModule } from './testing/fakeCameraModule';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { qrScanner } from './qrScanner';

const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = fakeCameraModule;

beforeEach(() => jest.clearAllMocks());

test.each([true, false])("returns granted=%s from the user's answer", async (granted) => {
  getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  requestCameraPermissionsAsync.mockResolvedValue({ granted, canAskAgain: granted });

  expect(await qrScanner.requestCameraPermission()).toBe(granted);
});

test.each([true, false])('returns a final granted=%s without a request', async (granted) => {
  getCameraPermissionsAsync.mockResolvedValue({ granted, canAskAgain: granted });

  expect(await qrScanner.requestCameraPermission()).toBe(granted);
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('enables the native scanner for QR codes only', () => {
  render(<qrScanner.ScannerView onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('barcodeScannerEnabled', true);
  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});

test('reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<qrScanner.ScannerView onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'qr', data: '{"v":1}' } });

  expect(onScan.mock.calls).toEqual([['{"v":1}']]);
});
