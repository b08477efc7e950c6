import { type RefObject, useCallback, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { KeyboardChatScrollViewProps } from 'react-native-keyboard-controller';
import type Animated from 'react-native-reanimated';

import { useIsKeyboardMoving } from './use-is-keyboard-moving';

/** The distance from the end, in points, that still counts as being at the end. */
const END_TOLERANCE = 24;
/** The distance from an edge, in points, at which the next page loads. */
const PAGE_LOAD_DISTANCE = 1200;

interface ListScrollOptions {
  scrollRef: RefObject<Animated.ScrollView | null>;
  startsAtEnd: boolean;
  hasOlder: boolean;
  /** The loaded messages stop short of the leaf, so their end is not the end of the chat. */
  hasNewer: boolean;
  onNearStart: () => void;
  onNearEnd: () => void;
}

interface ListScroll {
  scrollProps: KeyboardChatScrollViewProps;
  isAwayFromEnd: boolean;
  followEnd: () => void;
  stopFollowing: () => void;
}

/** Keeps the list at its end as content grows, until the user scrolls up. */
export function useListScroll(options: ListScrollOptions): ListScroll {
  const { scrollRef, hasNewer } = options;
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const isFollowing = useRef(options.startsAtEnd);
  const isDragging = useRef(false);
  const lastScrollContentHeight = useRef(0);
  const metrics = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0, keyboardInset: 0 });

  const getDistanceToEnd = (): number => {
    const { offset, contentHeight, viewportHeight, keyboardInset } = metrics.current;
    return contentHeight + keyboardInset - viewportHeight - offset;
  };

  const updateIsAwayFromEnd = (): void => {
    setIsAwayFromEnd(!isFollowing.current && getDistanceToEnd() > END_TOLERANCE);
  };

  const handleResize = (): void => {
    if (isFollowing.current && !isDragging.current) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    updateIsAwayFromEnd();
  };

  const isKeyboardMoving = useIsKeyboardMoving(handleResize);

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const viewportHeight = nativeEvent.layoutMeasurement.height;
    const offsetChange = offset - metrics.current.offset;
    // The offset also drops when the keyboard closes and when content above the viewport shrinks.
    const isLayoutStable = contentHeight === lastScrollContentHeight.current;
    const isUserScroll = isDragging.current || (isLayoutStable && !isKeyboardMoving.current);
    metrics.current = { ...metrics.current, offset, contentHeight, viewportHeight };
    lastScrollContentHeight.current = contentHeight;

    if (getDistanceToEnd() <= END_TOLERANCE && !hasNewer) isFollowing.current = true;
    else if (offsetChange < 0 && isUserScroll) isFollowing.current = false;
    updateIsAwayFromEnd();

    if (isFollowing.current) return;
    if (offset < PAGE_LOAD_DISTANCE) options.onNearStart();
    else if (getDistanceToEnd() < PAGE_LOAD_DISTANCE) options.onNearEnd();
    // At the very top, a page that is prepended has no stable position to be anchored to.
    if (offset <= 0 && options.hasOlder) scrollRef.current?.scrollTo({ y: 1, animated: false });
  };

  // Memoized by hand: the rows must not re-render, with or without React Compiler.
  const stopFollowing = useCallback(() => {
    isFollowing.current = false;
  }, []);

  return {
    isAwayFromEnd,
    stopFollowing,
    followEnd: () => {
      isFollowing.current = true;
      handleResize();
    },
    scrollProps: {
      onScroll: handleScroll,
      scrollEventThrottle: 16,
      onScrollBeginDrag: () => {
        isDragging.current = true;
      },
      onScrollEndDrag: () => {
        isDragging.current = false;
      },
      onLayout: (event: LayoutChangeEvent) => {
        metrics.current.viewportHeight = event.nativeEvent.layout.height;
        handleResize();
      },
      onContentSizeChange: (_width, height) => {
        metrics.current.contentHeight = height;
        handleResize();
      },
      onContentInsetChange: (insets) => {
        metrics.current.keyboardInset = insets.bottom;
      },
    },
  };
}
