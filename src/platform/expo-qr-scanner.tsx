import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, QrScanner, ScannerViewProps } from './qr-scanner';

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function ScannerView({ isTorchOn, onScan, onCameraError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      onBarcodeScanned={onScan && (({ data }) => onScan(data))}
      onMountError={onCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoQrScanner: QrScanner = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  ScannerView,
};
