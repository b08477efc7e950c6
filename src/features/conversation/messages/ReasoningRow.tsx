import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

interface ReasoningRowProps {
  text: string;
  isThinking: boolean;
  onExpand: () => void;
}

export function ReasoningRow({ text, isThinking, onExpand }: ReasoningRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  const toggleExpanded = (): void => {
    // Reasoning that is still growing is followed like any other streaming text.
    if (!isExpanded && !isThinking) onExpand();
    setIsExpanded(!isExpanded);
  };

  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={toggleExpanded} style={styles.toggle}>
        <Icon color="textSecondary" icon={Lightbulb} size={16} />
        <Text color="textSecondary">{isThinking ? 'Thinking…' : 'Reasoning'}</Text>
        <Icon color="textSecondary" icon={isExpanded ? ChevronDown : ChevronRight} size={14} />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          <Text color="textSecondary" selectable>
            {text.trim()}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: 6,
    marginVertical: -spacing.sm,
    minHeight: sizes.touchTarget,
  },
  body: {
    borderStartColor: colors.separator,
    borderStartWidth: 2,
    marginStart: 7,
    marginTop: spacing.sm,
    paddingStart: 13,
  },
}));
