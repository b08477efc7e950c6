import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

/** The tablet's card while no chat is open. */
export function NoChatView({ onNewChat }: { onNewChat: () => void }): ReactNode {
  return (
    <Screen>
      <View style={styles.content}>
        <Logo size={44} />
        <View style={styles.text}>
          <Text isCentered role="heading" variant="heading">
            What’s next?
          </Text>
          <Text color="textSecondary" isCentered>
            Your chats open here.
          </Text>
        </View>
        <Button icon={SquarePen} label="Start a chat" onPress={onNewChat} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  text: { gap: spacing.xs },
});
