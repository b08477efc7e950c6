import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { CameraPermission, QrScanner, ScannerViewProps } from '@/platform/qr-scanner';
import { spacing } from '@/theme/tokens';

interface FakeScannerOptions {
  testCodes: { label: string; payload: string }[];
  permission?: CameraPermission;
}

/** Shows a button for each test code in place of the camera. */
export function createFakeQrScanner(options: FakeScannerOptions): QrScanner {
  const { testCodes, permission = 'granted' } = options;

  function ScannerView({ onScan }: ScannerViewProps): ReactNode {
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
    marginTop: 64,
    padding: spacing.sm,
  },
});
