import FolderIcon from 'lucide-react-native/icons/folder';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SearchResult } from '@/db/search';
import { formatListDate } from '@/domain/conversation-dates';
import { getPlainText } from '@/domain/plain-text';
import { DEVICE_SCOPE } from '@/domain/scope';
import { createSnippet, highlightMatches } from '@/domain/search-snippet';
import type { SearchPhrase } from '@/domain/search-terms';
import { RowDetail } from '@/features/conversation-list/RowDetail';
import { spacing } from '@/theme/tokens';

import { HighlightedSegments } from './HighlightedSegments';

interface SearchResultRowProps {
  result: SearchResult;
  phrases: SearchPhrase[];
  today: Date;
  onOpen: (result: SearchResult) => void;
}

export function SearchResultRow(props: SearchResultRowProps): ReactNode {
  const { result, phrases, today, onOpen } = props;
  const { message, folderName } = result;
  const isDeviceChat = result.scope === DEVICE_SCOPE;
  // Larger text gets more lines, so that the match stays visible.
  const snippetLineCount = Math.round(2 * useWindowDimensions().fontScale);
  return (
    <Touchable onPress={() => onOpen(result)} style={styles.row}>
      <View style={styles.line}>
        <Text numberOfLines={1} style={styles.title} variant="label">
          <HighlightedSegments segments={highlightMatches(result.title, phrases)} />
        </Text>
        <Text color="textSecondary" style={styles.date} variant="caption">
          {formatListDate(result.date, today)}
        </Text>
      </View>
      {message && (
        <Text color="textSecondary" numberOfLines={snippetLineCount}>
          <HighlightedSegments segments={createSnippet(getPlainText(message), phrases)} />
        </Text>
      )}
      {(isDeviceChat || folderName !== null) && (
        <View style={[styles.line, styles.details]}>
          {isDeviceChat && (
            <RowDetail hasPriority={folderName !== null} icon={Smartphone} label="On this device" />
          )}
          {folderName !== null && <RowDetail icon={FolderIcon} label={folderName} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flexShrink: 1, marginEnd: 'auto' },
  date: { flexShrink: 0 },
  details: { marginTop: spacing.xxs },
});
