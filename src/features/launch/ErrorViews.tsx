import Compass from 'lucide-react-native/icons/compass';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

interface ErrorViewProps {
  /** The technical cause, which the user can select and pass on. */
  errorMessage: string;
  onRetry: () => void;
}

function ErrorView(
  props: ErrorViewProps & Omit<Parameters<typeof EmptyState>[0], 'children'>,
): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState description={props.description} icon={props.icon} title={props.title}>
          <Button label="Try again" onPress={props.onRetry} />
        </EmptyState>
        <Text color="textSecondary" isCentered numberOfLines={4} selectable variant="code">
          {props.errorMessage}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

export function DatabaseErrorView(props: ErrorViewProps): ReactNode {
  return (
    <ErrorView
      {...props}
      description="Nothing has been deleted. Free up some storage or update Quoin, then try again."
      icon={DatabaseZap}
      title="Couldn’t open your chats"
    />
  );
}

export function CrashView(props: ErrorViewProps): ReactNode {
  return (
    <ErrorView
      {...props}
      description="This screen couldn’t be shown. Your chats are safe on this device."
      icon={TriangleAlert}
      title="Something went wrong"
    />
  );
}

export function NotFoundView({ onOpenChats }: { onOpenChats: () => void }): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          description="The link you followed doesn’t lead anywhere in Quoin."
          icon={Compass}
          title="Nothing here"
        >
          <Button label="Go to chats" onPress={onOpenChats} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
