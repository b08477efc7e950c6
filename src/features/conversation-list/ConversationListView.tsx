import { type ReactNode, useRef } from 'react';
import { SectionList, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useScreenInsets } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { ConversationSummary } from '@/db/conversation-list';
import { formatListDate, groupByDate } from '@/domain/conversation-dates';
import { FolderChips, type FolderChipsProps } from '@/features/folders/FolderChips';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ConnectionNotice, type ConnectionProblem } from './ConnectionNotice';
import { ConversationRow } from './ConversationRow';
import { ListHeader } from './ListHeader';
import { ListPlaceholder, type ListPlaceholderProps } from './ListPlaceholder';
import type { RowAction } from './row-actions';

export interface ConversationListViewProps extends Omit<ListPlaceholderProps, 'isFolderSelected'> {
  siteSwitcher: ReactNode;
  folderChips: FolderChipsProps;
  conversations: ConversationSummary[];
  replyingConversationIds: string[];
  selectedConversationId?: string;
  connectionProblem: ConnectionProblem | null;
  today: Date;
  onSearch: () => void;
  onScan: () => void;
  onEndReached: () => void;
  onRowAction: (action: RowAction, conversation: ConversationSummary) => void;
}

export function ConversationListView(props: ConversationListViewProps): ReactNode {
  const { folderChips, connectionProblem, today, isSidebar } = props;
  const styles = useStyles();
  const insets = useScreenInsets();
  const swipedRowRef = useRef<SwipeableMethods>(null);
  const folderNames = new Map(folderChips.folders.map(({ id, name }) => [id, name]));

  /** At most one row shows its swipe actions. */
  function replaceSwipedRow(swipeable: SwipeableMethods | null): void {
    if (swipedRowRef.current !== swipeable) swipedRowRef.current?.close();
    swipedRowRef.current = swipeable;
  }

  return (
    <View
      style={[
        isSidebar ? styles.sidebar : styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left },
        !isSidebar && { paddingRight: insets.right },
      ]}
    >
      <ListHeader
        onNewChat={props.onNewChat}
        onSearch={props.onSearch}
        siteSwitcher={props.siteSwitcher}
      />
      <FolderChips {...folderChips} />
      <SectionList
        contentContainerStyle={props.conversations.length === 0 && styles.emptyContent}
        // A different folder starts at its top.
        key={folderChips.selectedFolderId}
        ListEmptyComponent={
          <ListPlaceholder
            isDeviceScope={props.isDeviceScope}
            isFolderSelected={folderChips.selectedFolderId !== null}
            isSidebar={isSidebar}
            onNewChat={props.onNewChat}
            onRetry={props.onRetry}
            status={props.status}
          />
        }
        ListHeaderComponent={
          connectionProblem && (
            <ConnectionNotice onScan={props.onScan} problem={connectionProblem} />
          )
        }
        initialNumToRender={16}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={1}
        onScrollBeginDrag={() => replaceSwipedRow(null)}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            dateLabel={formatListDate(item.updatedAt, today)}
            folderName={item.folderId === null ? undefined : folderNames.get(item.folderId)}
            isReplying={props.replyingConversationIds.includes(item.id)}
            isSelected={item.id === props.selectedConversationId}
            isSidebar={isSidebar}
            onAction={props.onRowAction}
            onSwipeStart={replaceSwipedRow}
          />
        )}
        renderSectionFooter={() => <View style={styles.groupFooter} />}
        renderSectionHeader={({ section }) => (
          <Text
            color="textSecondary"
            role="heading"
            style={[styles.groupLabel, isSidebar && styles.sidebarGroupLabel]}
            variant="captionStrong"
          >
            {section.key}
          </Text>
        )}
        sections={groupByDate(props.conversations, today)}
        stickySectionHeadersEnabled={false}
        windowSize={5}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.backgroundPrimary, flex: 1 },
  sidebar: { backgroundColor: colors.backgroundGrouped, flex: 1 },
  emptyContent: { flexGrow: 1 },
  groupLabel: { paddingBottom: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  sidebarGroupLabel: { paddingHorizontal: spacing.sm + spacing.md },
  groupFooter: { height: spacing.xs },
}));
