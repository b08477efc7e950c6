import type { ComponentType } from 'react';

/** `blocked`: the system will not ask again, so only its settings can grant the permission. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Undefined while scanning is paused. Called repeatedly while a code is in view. */
  onScan: ((text: string) => void) | undefined;
  onCameraError: () => void;
}

export interface QrScanner {
  /** Reads the permission without showing the system prompt. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
