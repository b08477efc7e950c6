import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { QrScanner, ScannerViewProps } from '@/platform/qr-scanner';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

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
    const styles = useStyles();
    const isPaused = onScan === undefined;

    useEffect(() => {
      if (!settings.testCodes && !isPaused) void fetchTestCodes().then(setTestCodes);
    }, [isPaused]);

    return (
      <View style={styles.codes}>
        {testCodes.map(({ label, payload }) => (
          <Touchable key={label} onPress={() => onScan?.(payload)} style={styles.code}>
            <Text variant="small">{label}</Text>
          </Touchable>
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

const useStyles = createStylesHook((colors) => ({
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'center',
    marginTop: 56,
    padding: spacing.sm,
  },
  code: {
    backgroundColor: colors.backgroundPrimary,
    borderRadius: radii.pill,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
}));
