import { act, renderHook } from '@testing-library/react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import type Animated from 'react-native-reanimated';

import { useListScroll } from './use-list-scroll';

const VIEWPORT_HEIGHT = 600;
const CONTENT_HEIGHT = 3000;
const END_OFFSET = CONTENT_HEIGHT - VIEWPORT_HEIGHT;

const scrollToEnd = jest.fn();
let hook: { current: ReturnType<typeof useListScroll> };

function createScrollEvent(
  offset: number,
  contentHeight = CONTENT_HEIGHT,
): NativeSyntheticEvent<NativeScrollEvent> {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 390, height: contentHeight },
    layoutMeasurement: { width: 390, height: VIEWPORT_HEIGHT },
  };
  return { nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>;
}

function scrollTo(offset: number, contentHeight?: number): void {
  act(() => hook.current.scrollProps.onScroll?.(createScrollEvent(offset, contentHeight)));
}

function growContent(): void {
  act(() => hook.current.scrollProps.onContentSizeChange?.(390, CONTENT_HEIGHT + 200));
}

function emitKeyboardEvent(eventName: string): void {
  const [, listener] = jest
    .mocked(KeyboardEvents.addListener)
    .mock.calls.findLast(([name]) => name === eventName)!;
  act(() => (listener as () => void)());
}

beforeEach(() => {
  const scrollRef = { current: { scrollToEnd } as unknown as Animated.ScrollView };
  const callbacks = { onNearStart: jest.fn(), onNearEnd: jest.fn() };
  hook = renderHook(() =>
    useListScroll({ scrollRef, startsAtEnd: true, hasOlder: false, hasNewer: false, ...callbacks }),
  ).result;
  scrollTo(END_OFFSET);
  scrollToEnd.mockClear();
});

test('scrolling up stops following', () => {
  scrollTo(END_OFFSET - 100);

  growContent();

  expect(scrollToEnd).not.toHaveBeenCalled();
  expect(hook.current.isAwayFromEnd).toBe(true);
});

test('returning to the end resumes following', () => {
  scrollTo(END_OFFSET - 100);
  scrollTo(END_OFFSET);

  growContent();

  expect(scrollToEnd).toHaveBeenCalled();
});

test('new content does not scroll during a drag', () => {
  hook.current.scrollProps.onScrollBeginDrag?.(createScrollEvent(END_OFFSET));

  growContent();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('an offset correction for changed content keeps following', () => {
  scrollTo(END_OFFSET - 100, CONTENT_HEIGHT + 200);

  growContent();

  expect(scrollToEnd).toHaveBeenCalled();
});

test('the closing keyboard keeps following', () => {
  emitKeyboardEvent('keyboardWillHide');
  scrollTo(END_OFFSET - 100);

  emitKeyboardEvent('keyboardDidHide');

  expect(scrollToEnd).toHaveBeenCalled();
});

test('with the keyboard open, the end includes its inset', () => {
  hook.current.scrollProps.onContentInsetChange?.({ top: 0, left: 0, right: 0, bottom: 300 });
  scrollTo(END_OFFSET + 300);

  scrollTo(END_OFFSET + 100);

  expect(hook.current.isAwayFromEnd).toBe(true);
});
