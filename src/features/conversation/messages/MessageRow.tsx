import { dequal } from 'dequal';
import { memo, type ReactNode, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { type BranchMessage, isUnfinished } from '@/domain/message';
import { playHaptic } from '@/platform/haptics';
import { sizes, spacing } from '@/theme/tokens';

import type { MessageEnvironment } from './message-environment';
import { MessageActions } from './MessageActions';
import { MessageHighlight } from './MessageHighlight';
import { QuestionMessage } from './QuestionMessage';
import { ReplyMessage } from './ReplyMessage';

const ACCESSIBILITY_ACTIONS = [{ name: 'showActions', label: 'Show actions' }];
/** Shorter than the platforms' own long press, which selects text and can cancel this one. */
const LONG_PRESS_DELAY_MS = 350;
/** A longer message keeps its actions, because a long press would reveal them off screen. */
const MAX_COLLAPSED_TEXT_LENGTH = 600;

interface MessageRowProps {
  message: BranchMessage;
  environment: MessageEnvironment;
  isInLatestTurn: boolean;
  isHighlighted: boolean;
  /** Called before the row grows at the user's request, which must not scroll the list. */
  onExpand: () => void;
}

function MessageRowContent(props: MessageRowProps): ReactNode {
  const { message, environment } = props;
  const [areActionsRevealed, setAreActionsRevealed] = useState(false);
  const isQuestion = message.role === 'user';
  const keepsActions =
    props.isInLatestTurn ||
    message.siblingCount > 1 ||
    message.text.length > MAX_COLLAPSED_TEXT_LENGTH;
  const hasActions = !isUnfinished(message) && (keepsActions || areActionsRevealed);

  const revealActions = (): void => {
    if (hasActions) return;
    playHaptic('selection');
    setAreActionsRevealed(true);
  };

  return (
    <Pressable
      accessible={false}
      aria-busy={isUnfinished(message)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={revealActions}
      onPress={Keyboard.dismiss}
      style={styles.row}
      tabIndex={-1}
      testID={isQuestion ? 'question' : 'reply'}
    >
      {props.isHighlighted && <MessageHighlight />}
      {/* The row itself cannot be one element for a screen reader: that would hide its links. */}
      <View
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        accessible
        aria-label={isQuestion ? 'You said' : `${message.modelName} said`}
        onAccessibilityAction={revealActions}
        role="heading"
        style={styles.speaker}
      />
      {isQuestion ? (
        <QuestionMessage message={message} scope={environment.scope} />
      ) : (
        <ReplyMessage
          environment={environment}
          message={message}
          onExpandReasoning={props.onExpand}
        />
      )}
      {hasActions && <MessageActions message={message} onAction={environment.onAction} />}
    </Pressable>
  );
}

/** Compares by value, because every reload of the branch creates new message objects. */
export const MessageRow = memo(MessageRowContent, dequal);

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    cursor: 'auto',
    maxWidth: sizes.contentMaxWidth,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    width: '100%',
  },
  speaker: { height: spacing.sm, left: 0, position: 'absolute', right: 0, top: 0 },
});
