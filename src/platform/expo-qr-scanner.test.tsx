import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { expoQrScanner } from './expo-qr-scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the response %j means %s', async (response, expectedPermission) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await expoQrScanner.requestPermission()).toBe(expectedPermission);
});

test('ScannerView reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<expoQrScanner.ScannerView isTorchOn={false} onCameraError={jest.fn()} onScan={onScan} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: '{"v":1}' });

  expect(onScan).toHaveBeenCalledWith('{"v":1}');
});
