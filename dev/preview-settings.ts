import type { CameraPermission } from '@/platform/qr-scanner';

import type { TestCode } from './sites/fake-site';

/** What an end-to-end test can set for the preview's scanner. */
export interface PreviewSettings {
  testCodes?: TestCode[];
  permission?: CameraPermission;
}

export const PREVIEW_SETTINGS_KEY = 'previewSettings';

export function readPreviewSettings(): PreviewSettings {
  return JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}') as PreviewSettings;
}
