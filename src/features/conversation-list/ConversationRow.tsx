import FolderIcon from 'lucide-react-native/icons/folder';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useRef, useState } from 'react';
import { type AccessibilityActionEvent, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RowDetail } from '@/components/ui/row-detail';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ConversationSummary } from '@/db/conversation-list';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing, SPRING } from '@/theme/tokens';

import { ROW_ACTIONS, type RowAction } from './row-actions';
import { SwipeActions } from './SwipeActions';

const ACCESSIBILITY_ACTIONS = ROW_ACTIONS.map(({ name, label }) => ({ name, label }));

interface ConversationRowProps {
  conversation: ConversationSummary;
  folderName: string | undefined;
  dateLabel: string;
  isReplying: boolean;
  isSelected: boolean;
  isSidebar: boolean;
  onAction: (action: RowAction, conversation: ConversationSummary) => void;
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

export function ConversationRow(props: ConversationRowProps): ReactNode {
  const { conversation, folderName, dateLabel, isReplying, isSelected, isSidebar } = props;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const titleLineCount = Math.max(1, Math.round(useWindowDimensions().fontScale));
  const status = isReplying ? 'Replying' : dateLabel;

  function selectAction(action: RowAction): void {
    if (isSwiped) swipeableRef.current?.close();
    props.onAction(action, conversation);
  }

  function selectAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = ROW_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) selectAction(action.name);
  }

  function startSwipe(): void {
    setIsSwiped(true);
    props.onSwipeStart(swipeableRef.current);
  }

  return (
    <Swipeable
      animationOptions={SPRING}
      childrenContainerStyle={[
        isSidebar ? styles.sidebarSurface : styles.surface,
        isSelected && styles.selectedSurface,
      ]}
      containerStyle={isSidebar && styles.sidebarContainer}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableOpenStartDrag={startSwipe}
      overshootRight={false}
      ref={swipeableRef}
      renderRightActions={() => <SwipeActions isRevealed={isSwiped} onAction={selectAction} />}
    >
      <Touchable
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        accessibilityState={{ selected: isSelected }}
        aria-current={isSelected}
        aria-label={[conversation.title, conversation.modelName, folderName, status]
          .filter(Boolean)
          .join(', ')}
        onAccessibilityAction={selectAccessibilityAction}
        onLongPress={isSwiped ? undefined : () => selectAction('showMenu')}
        onPress={isSwiped ? undefined : () => selectAction('open')}
        style={[styles.row, isSidebar && styles.sidebarRow]}
      >
        <View style={styles.line}>
          <Text numberOfLines={titleLineCount} style={styles.title} variant="label">
            {conversation.title}
          </Text>
          {isReplying && <View style={styles.replyingDot} />}
          <Text
            color={isReplying ? 'accent' : 'textSecondary'}
            style={styles.status}
            variant="caption"
          >
            {status}
          </Text>
        </View>
        <View style={styles.line}>
          <RowDetail
            hasPriority={folderName !== undefined}
            icon={conversation.modelRef.kind === 'local' ? Smartphone : undefined}
            label={conversation.modelName}
          />
          {folderName !== undefined && (
            <>
              <Text color="textSecondary" variant="caption">
                ·
              </Text>
              <RowDetail icon={FolderIcon} label={folderName} />
            </>
          )}
        </View>
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  sidebarContainer: { borderRadius: radii.control, marginHorizontal: spacing.sm },
  surface: { backgroundColor: colors.backgroundPrimary },
  sidebarSurface: { backgroundColor: colors.backgroundGrouped },
  selectedSurface: { backgroundColor: colors.backgroundControl },
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  sidebarRow: { paddingHorizontal: spacing.md },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  title: { flexShrink: 1, marginEnd: 'auto', paddingEnd: 6 },
  status: { flexShrink: 0 },
  replyingDot: { backgroundColor: colors.accent, borderRadius: radii.pill, height: 6, width: 6 },
}));
