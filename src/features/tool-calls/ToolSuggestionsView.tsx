import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TaskSuggestion } from '@/domain/tools/task-suggestions';
import { sizes, spacing } from '@/theme/tokens';

import { TOOL_ICONS } from './tool-icons';

interface ToolSuggestionsViewProps {
  suggestions: TaskSuggestion[];
  onSelect: (prompt: string) => void;
}

export function ToolSuggestionsView({
  suggestions,
  onSelect,
}: ToolSuggestionsViewProps): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <View>
      {suggestions.map(({ category, label, prompt }) => (
        <Touchable key={label} onPress={() => onSelect(prompt)} style={styles.row}>
          <Icon color="textSecondary" icon={TOOL_ICONS[category]} />
          <Text style={styles.label}>{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  label: { flex: 1 },
});
