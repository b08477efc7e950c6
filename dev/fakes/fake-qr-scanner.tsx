import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { QrScanner, ScannerViewProps } from '@/platform/qr-scanner';
import { spacing } from '@/theme/tokens';

import type { PreviewSettings } from '../preview-settings';
import type { TestCode } from '../sites/fake-site';

/** `npm run dev` serves the current codes, which change when a site revokes one. */
async function fetchTestCodes(): Promise<TestCode[]> {
  const url = process.env.EXPO_PUBLIC_TEST_CODES_URL;
  return url ? ((await (await fetch(url)).json()) as TestCode[]) : [];
}

/** Shows a button for each test code in place of the camera. */
export function createFakeQrScanner(settings: PreviewSettings): QrScanner {
  const { permission = 'granted' } = settings;

  function ScannerView({ onScan }: ScannerViewProps): ReactNode {
    const [testCodes, setTestCodes] = useState(settings.testCodes ?? []);
    const isPaused = onScan === undefined;

    useEffect(() => {
      if (!settings.testCodes && !isPaused) void fetchTestCodes().then(setTestCodes);
    }, [isPaused]);

    return (
      <View style={styles.codes}>
        {testCodes.map(({ label, payload }) => (
          <Chip key={label} label={label} onPress={() => onScan?.(payload)} />
        ))}
      </View>
    );
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    ScannerView,
  };
}

const styles = StyleSheet.create({
  codes: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 56,
    padding: spacing.sm,
  },
});
