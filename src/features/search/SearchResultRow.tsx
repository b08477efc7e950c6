import FolderIcon from 'lucide-react-native/icons/folder';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RowDetail } from '@/components/ui/row-detail';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SearchResult } from '@/db/search';
import { formatListDate } from '@/domain/conversation-dates';
import { getPlainText } from '@/domain/plain-text';
import { DEVICE_SCOPE } from '@/domain/scope';
import { createSnippet, highlightMatches } from '@/domain/search-snippet';
import type { SearchPhrase } from '@/domain/search-terms';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { HighlightedSegments } from './HighlightedSegments';

interface SearchResultRowProps {
  result: SearchResult;
  phrases: SearchPhrase[];
  today: Date;
  isSelected: boolean;
  onOpen: (result: SearchResult) => void;
}

export function SearchResultRow(props: SearchResultRowProps): ReactNode {
  const { result, phrases, today, isSelected, onOpen } = props;
  const styles = useStyles();
  const { message, folderName } = result;
  const isDeviceChat = result.scope === DEVICE_SCOPE;
  // Larger text gets more lines, so that the match stays visible.
  const snippetLineCount = Math.round(2 * useWindowDimensions().fontScale);
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      aria-current={isSelected}
      onPress={() => onOpen(result)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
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

const useStyles = createStylesHook((colors) => ({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selectedRow: { backgroundColor: colors.backgroundElevated },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flexShrink: 1, marginEnd: 'auto' },
  date: { flexShrink: 0 },
  details: { marginTop: spacing.xxs },
}));
