import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

/** Scrolls content that is wider than the message, and lets narrower content fill it. */
export function HorizontalScroller(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      {...props}
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.content}
      horizontal
      scrollsToTop={false}
      style={styles.scroller}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { flexGrow: 1 },
});
