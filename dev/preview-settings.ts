import type { CameraPermission } from '@/platform/qr-scanner';

export interface PreviewSettings {
  testCodes: { label: string; payload: string }[];
  permission?: CameraPermission;
}

/** The localStorage key under which a test overrides what `npm run dev` passes in. */
export const PREVIEW_SETTINGS_KEY = 'previewSettings';

export function readPreviewSettings(): PreviewSettings {
  const json =
    localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? process.env.EXPO_PUBLIC_PREVIEW_SETTINGS;
  return json ? (JSON.parse(json) as PreviewSettings) : { testCodes: [] };
}
