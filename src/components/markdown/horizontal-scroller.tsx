import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Scrolls content that is wider than the message, and lets narrower content fill it. */
export function HorizontalScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.content}
      horizontal
      scrollsToTop={false}
      style={styles.scroller}
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { flexGrow: 1 },
});
