import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/theme/tokens';

/** At a larger size the bar would take the room that the messages need. */
const MAX_FONT_SCALE = 1.5;

interface ConversationHeaderProps {
  title: string;
  modelName: string | undefined;
  /** The model is a server model, and there is no connection. */
  isOffline: boolean;
  leading: ReactNode;
  onChooseModel: () => void;
  onShowMenu: () => void;
}

export function ConversationHeader(props: ConversationHeaderProps): ReactNode {
  const { title, modelName = 'No model' } = props;
  const modelLabel = props.isOffline ? `${modelName} · Offline` : modelName;
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, numberOfLines: 1 };

  const center = (
    <Touchable
      aria-label={`${title}. Model: ${modelLabel}`}
      accessibilityHint="Opens the model picker"
      onPress={props.onChooseModel}
      style={styles.center}
    >
      <Text {...textProps} style={styles.title} variant="header">
        {title}
      </Text>
      <View style={styles.model}>
        <Text {...textProps} color="textSecondary" style={styles.modelName} variant="caption">
          {modelName}
        </Text>
        {props.isOffline && (
          <Text {...textProps} color="textSecondary" style={styles.status} variant="caption">
            · Offline
          </Text>
        )}
        <Icon color="textSecondary" icon={ChevronDown} size={14} />
      </View>
    </Touchable>
  );

  return (
    <ScreenHeader
      leading={props.leading}
      title={center}
      trailing={<IconButton icon={Ellipsis} label="Chat options" onPress={props.onShowMenu} />}
    />
  );
}

const styles = StyleSheet.create({
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  title: { maxWidth: '100%' },
  model: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs, maxWidth: '100%' },
  modelName: { flexShrink: 1 },
  status: { flexShrink: 0, marginStart: spacing.xxs },
});
