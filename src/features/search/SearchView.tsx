import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Screen, useScreenInsets } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SearchResult } from '@/db/search';
import { formatChatCount } from '@/domain/chat-count';
import { parseSearchQuery } from '@/domain/search-terms';
import { sizes, spacing } from '@/theme/tokens';

import { SearchPlaceholder, type SearchPlaceholderProps } from './SearchPlaceholder';
import { SearchResultRow } from './SearchResultRow';

export interface SearchViewProps extends SearchPlaceholderProps {
  query: string;
  results: SearchResult[];
  hasMoreResults: boolean;
  today: Date;
  isSidebar?: boolean;
  selectedConversationId?: string;
  onQueryChange: (query: string) => void;
  onOpen: (result: SearchResult) => void;
  onEndReached: () => void;
  onCancel: () => void;
}

export function SearchView(props: SearchViewProps): ReactNode {
  const { answeredQuery, results, hasMoreResults, today, onOpen } = props;
  const insets = useScreenInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const phrases = parseSearchQuery(answeredQuery);

  const resultCount = results.length > 0 && (
    <Text aria-live="polite" color="textSecondary" style={styles.count} variant="captionStrong">
      {hasMoreResults ? `${results.length}+ chats` : formatChatCount(results.length)}
    </Text>
  );

  return (
    <Screen isGrouped={props.isSidebar}>
      <View style={[styles.column, styles.bar]}>
        <View style={styles.field}>
          <SearchField
            autoFocus
            onChangeText={props.onQueryChange}
            placeholder="Search all chats"
            value={props.query}
          />
        </View>
        <Touchable onPress={() => props.onCancel()} style={styles.cancel}>
          <Text color="accent" variant="message">
            Cancel
          </Text>
        </Touchable>
      </View>
      <FlatList
        contentContainerStyle={[
          styles.column,
          results.length === 0 && styles.emptyContent,
          { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.sm },
        ]}
        data={results}
        // The results of a different query start at their top.
        key={answeredQuery}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(result) => result.conversationId}
        ListEmptyComponent={<SearchPlaceholder {...props} />}
        ListHeaderComponent={resultCount || null}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={1}
        renderItem={({ item }) => (
          <SearchResultRow
            isSelected={item.conversationId === props.selectedConversationId}
            onOpen={onOpen}
            phrases={phrases}
            result={item}
            today={today}
          />
        )}
        windowSize={5}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: sizes.contentMaxWidth, width: '100%' },
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
  cancel: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  emptyContent: { flexGrow: 1 },
  count: { paddingBottom: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
