import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { showFailure } from '@/components/ui/toast';
import type { CameraPermission } from '@/platform/qr-scanner';
import { useRuntime } from '@/runtime/runtime-context';

export type CameraState = CameraPermission | 'requesting' | 'failed';

interface Camera {
  cameraState: CameraState;
  /** Asks for the permission again, or opens the system settings when only they can grant it. */
  enableCamera: () => void;
  reportCameraError: () => void;
}

/** Asks for the camera permission on mount, and reads it again on return from the settings. */
export function useCameraState(): Camera {
  const { qrScanner } = useRuntime().services;
  const [cameraState, setCameraState] = useState<CameraState>('requesting');
  const reportCameraError = (): void => setCameraState('failed');

  useEffect(() => {
    qrScanner.requestPermission().then(setCameraState, () => setCameraState('failed'));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') qrScanner.getPermission().then(setCameraState, showFailure);
    });
    return () => subscription.remove();
  }, [qrScanner]);

  function enableCamera(): void {
    if (cameraState === 'blocked') Linking.openSettings().catch(showFailure);
    else qrScanner.requestPermission().then(setCameraState, reportCameraError);
  }

  return { cameraState, enableCamera, reportCameraError };
}
