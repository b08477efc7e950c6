import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/theme/tokens';

import { CAPABILITY_LABELS } from './capability-labels';
import type { ChatModel } from './chat-model';

interface ModelRowProps {
  model: ChatModel;
  isSelected: boolean;
  /** A server model while there is no connection. */
  isOffline: boolean;
  onPress: () => void;
}

export function ModelRow({ model, isSelected, isOffline, onPress }: ModelRowProps): ReactNode {
  const capabilities = model.capabilities.map((capability) => CAPABILITY_LABELS[capability]);
  const details = isOffline ? ['Offline'] : capabilities.map(({ label }) => label);
  const rowProps = {
    'aria-checked': isSelected,
    'aria-label': [model.modelName, ...details].join(', '),
    role: 'radio',
    style: styles.row,
  } as const;
  const name = (
    <Text
      color={isOffline ? 'textSecondary' : 'textPrimary'}
      numberOfLines={2}
      style={styles.name}
      variant={isSelected ? 'label' : 'message'}
    >
      {model.modelName}
    </Text>
  );
  const check = (
    <View style={styles.check}>{isSelected && <Icon color="accent" icon={Check} />}</View>
  );

  // A disabled `Touchable` would fade the label that says why it is disabled.
  if (isOffline) {
    return (
      <View {...rowProps} accessible aria-disabled>
        {name}
        <Text color="textSecondary" variant="caption">
          Offline
        </Text>
        {check}
      </View>
    );
  }
  return (
    <Touchable {...rowProps} onPress={onPress}>
      {name}
      {capabilities.map(({ icon, label }) => (
        <Icon color="textSecondary" icon={icon} key={label} size={16} />
      ))}
      {check}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
  check: { width: 20 },
});
