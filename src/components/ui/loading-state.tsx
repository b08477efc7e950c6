import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
