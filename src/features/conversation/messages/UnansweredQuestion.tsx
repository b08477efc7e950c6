import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { sizes, spacing } from '@/theme/tokens';

/** Ends a chat that was branched at a question. */
export function UnansweredQuestion({ onAnswer }: { onAnswer: () => void }): ReactNode {
  return (
    <View style={styles.row}>
      <Button
        icon={RefreshCw}
        isCompact
        label="Get a reply"
        onPress={onAnswer}
        variant="secondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    alignSelf: 'center',
    maxWidth: sizes.contentMaxWidth,
    padding: spacing.lg,
    width: '100%',
  },
});
