import ImageIcon from 'lucide-react-native/icons/image';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { BranchMessage } from '@/domain/message';
import { DEVICE_SCOPE, type Scope } from '@/domain/scope';
import { MessageImages } from '@/features/photos/MessageImages';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { MessageNote } from './MessageNote';

interface QuestionMessageProps {
  message: BranchMessage;
  scope: Scope;
}

export function QuestionMessage({ message, scope }: QuestionMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      {message.attachments.length > 0 && <MessageImages images={message.attachments} role="user" />}
      {message.text !== '' && (
        <View style={styles.bubble}>
          <Text selectable variant="message">
            {message.text}
          </Text>
        </View>
      )}
      {message.isImageRequest && <MessageNote icon={ImageIcon} text="Image request" />}
      {message.isLocalOnly && scope !== DEVICE_SCOPE && (
        <MessageNote icon={Smartphone} text="Stays on this device" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  question: { alignItems: 'flex-end', gap: 6, paddingStart: spacing.xxl + spacing.lg },
  bubble: {
    backgroundColor: colors.backgroundControl,
    borderBottomEndRadius: radii.label,
    borderRadius: radii.bubble,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
}));
