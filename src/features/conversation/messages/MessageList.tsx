import { type ReactNode, type Ref, useDeferredValue, useImperativeHandle, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import {
  KeyboardChatScrollView,
  KeyboardGestureArea,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BranchMessage } from '@/domain/message';
import { spacing } from '@/theme/tokens';

import { JumpToLatestButton } from './JumpToLatestButton';
import type { MessageEnvironment } from './message-environment';
import { MessageRow } from './MessageRow';
import { UnansweredQuestion } from './UnansweredQuestion';
import { useListScroll } from './use-list-scroll';

const FIRST_PAINT_MESSAGE_COUNT = 8;
/** Leaves the end of the previous message in view, for context. */
const HIGHLIGHT_TOP_MARGIN = 96;
/** Hides the first frames, in which the list has not yet scrolled to its position. */
const FADE_IN = FadeIn.duration(150);
const KEEP_VISIBLE_POSITION = { minIndexForVisible: 0 };

export interface MessageListHandle {
  followEnd: () => void;
  stopFollowing: () => void;
}

interface MessageListProps {
  /** A bounded window of the branch, oldest first. */
  messages: BranchMessage[];
  hasNewer: boolean;
  /** The list opens at this message instead of at its end. */
  highlightedMessageId?: string;
  environment: MessageEnvironment;
  onNearStart: () => void;
  onNearEnd: () => void;
  onJumpToLatest: () => void;
  ref?: Ref<MessageListHandle>;
}

export function MessageList({ ref, ...props }: MessageListProps): ReactNode {
  const { messages, hasNewer, highlightedMessageId, onNearStart, onNearEnd } = props;
  const bottomInset = useSafeAreaInsets().bottom;
  const scrollRef = useRef<Animated.ScrollView>(null);
  const hasScrolledToHighlight = useRef(false);
  const startsAtEnd = !messages.some(({ id }) => id === highlightedMessageId);

  // Older messages render in the background: all but the last few on opening, then each new page.
  const firstRenderedId = useDeferredValue(
    messages[0]?.id,
    startsAtEnd ? messages.at(-FIRST_PAINT_MESSAGE_COUNT)?.id : undefined,
  );
  const firstRenderedIndex = messages.findIndex(({ id }) => id === firstRenderedId);
  const renderedMessages = messages.slice(Math.max(firstRenderedIndex, 0));
  const leaf = hasNewer ? undefined : messages.at(-1);

  const { scrollProps, isAwayFromEnd, followEnd, stopFollowing } = useListScroll({
    scrollRef,
    startsAtEnd,
    hasOlder: Boolean(renderedMessages[0]?.parentId),
    hasNewer,
    onNearStart,
    onNearEnd,
  });
  useImperativeHandle(ref, () => ({ followEnd, stopFollowing }));

  const scrollToHighlight = (event: LayoutChangeEvent): void => {
    if (hasScrolledToHighlight.current) return;
    hasScrolledToHighlight.current = true;
    const y = Math.max(event.nativeEvent.layout.y - HIGHLIGHT_TOP_MARGIN, 0);
    scrollRef.current?.scrollTo({ y, animated: false });
  };

  return (
    <Animated.View entering={FADE_IN} style={styles.list}>
      {/* Gives Android the drag that dismisses the keyboard, which iOS has built in. */}
      <KeyboardGestureArea interpolator="ios" style={styles.list}>
        <KeyboardChatScrollView
          {...scrollProps}
          contentContainerStyle={styles.content}
          keyboardDismissMode="interactive"
          keyboardLiftBehavior="whenAtEnd"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={KEEP_VISIBLE_POSITION}
          offset={bottomInset}
          ref={scrollRef}
          scrollsChildToFocus={false}
          testID="message-list"
        >
          {renderedMessages.map((message) => (
            <View
              collapsable={false}
              key={message.id}
              onLayout={message.id === highlightedMessageId ? scrollToHighlight : undefined}
            >
              <MessageRow
                environment={props.environment}
                isHighlighted={message.id === highlightedMessageId}
                isInLatestTurn={message.id === leaf?.id || message.id === leaf?.parentId}
                message={message}
                onExpand={stopFollowing}
              />
            </View>
          ))}
          {leaf?.role === 'user' && (
            <UnansweredQuestion onAnswer={() => props.environment.onAction('regenerate', leaf)} />
          )}
        </KeyboardChatScrollView>
      </KeyboardGestureArea>
      <KeyboardStickyView offset={{ opened: bottomInset }} style={styles.jumpButton}>
        {(isAwayFromEnd || hasNewer) && <JumpToLatestButton onPress={props.onJumpToLatest} />}
      </KeyboardStickyView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.md, paddingTop: spacing.xs },
  jumpButton: { alignSelf: 'center', bottom: spacing.sm, position: 'absolute' },
});
