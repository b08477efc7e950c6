import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { type ChatModel, isOnDevice } from '@/features/model-picker/chat-model';
import { sizes, spacing } from '@/theme/tokens';

import { MessageNote } from './messages/MessageNote';

interface NewChatViewProps {
  /** Null in a device chat. */
  siteLabel: string | null;
  model: ChatModel | undefined;
  suggestions?: ReactNode;
  onGetModels: () => void;
}

function describeDestination(model: ChatModel): string {
  return isOnDevice(model)
    ? 'Nothing you write leaves this device'
    : `Sent to ${model.provider} through your site`;
}

function describeMissingModel(siteLabel: string | null): string {
  return siteLabel === null
    ? 'Download a model once, then chat with no connection.'
    : `${siteLabel} has no AI provider yet. Add a key in AI Engine’s settings, or download a model to this device.`;
}

export function NewChatView({ siteLabel, model, ...props }: NewChatViewProps): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardTranslation = useReanimatedKeyboardAnimation().height;
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(-keyboardTranslation.get() - bottomInset, 0),
  }));

  return (
    <Animated.View style={[styles.frame, keyboardStyle]}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {model ? (
          <View style={styles.greeting}>
            <Logo size={36} />
            <Text isCentered role="heading" style={styles.title} variant="heading">
              {siteLabel === null ? 'What’s on your mind?' : `What’s next for ${siteLabel}?`}
            </Text>
            <MessageNote icon={Lock} text={describeDestination(model)} />
          </View>
        ) : (
          <EmptyState description={describeMissingModel(siteLabel)} icon={Cpu} title="No model yet">
            <Button icon={Download} label="Get a model" onPress={props.onGetModels} />
          </EmptyState>
        )}
        <View style={styles.suggestions}>{props.suggestions}</View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    maxWidth: sizes.contentMaxWidth,
    paddingBottom: spacing.sm,
    width: '100%',
  },
  greeting: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  suggestions: { paddingHorizontal: spacing.lg + spacing.xs },
  title: { marginTop: spacing.md },
});
