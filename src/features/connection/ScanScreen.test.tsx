import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Pressable } from 'react-native';

import type { CameraPermission, QrScanner } from '@/platform/qr-scanner';
import { type FakeSites, startFakeSites } from '@dev/sites/start-fake-sites';
import { renderApp } from '@dev/testing/render-app';
import { createTestServices } from '@dev/testing/test-services';

let sites: FakeSites;

beforeEach(async () => {
  sites = await startFakeSites();
});

afterEach(() => sites.close());

/** Like a camera, the scanner reports its code on several frames. */
function renderScanScreen(permission: CameraPermission, code = '') {
  const qrScanner: QrScanner = {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    ScannerView: ({ onScan }) => (
      <Pressable onPress={() => [code, code].forEach((text) => onScan?.(text))} testID="camera" />
    ),
  };
  return renderApp('/scan', createTestServices({ qrScanner }));
}

test('a code that the camera reports twice pairs once', async () => {
  await renderScanScreen('granted', sites.aiEngine.code);

  fireEvent.press(await screen.findByTestId('camera'));

  await screen.findByText('No conversations yet');
  expect(sites.aiEngine.requestLog.filter(({ path }) => path.endsWith('pair'))).toHaveLength(1);
});

test('a foreign QR code is explained', async () => {
  await renderScanScreen('granted', 'https://example.com/menu');

  fireEvent.press(await screen.findByTestId('camera'));

  expect(await screen.findByText('That isn’t a connection code')).toBeOnTheScreen();
});

test('a denied permission shows the manual form', async () => {
  await renderScanScreen('denied');

  expect(await screen.findByLabelText('Connection code')).toBeOnTheScreen();
});

test('a permission denied for good offers the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScanScreen('blocked');

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalled();
});
