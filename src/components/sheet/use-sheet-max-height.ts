import { useState } from 'react';
import { Platform, TextInput, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The handle, and the strip of the screen that stays visible above the sheet. */
const TOP_CLEARANCE = 72;
const ESTIMATED_KEYBOARD_FRACTION = 0.45;
/** Below this window height an Android keyboard fills the screen and shows its own field. */
const COMPACT_WINDOW_HEIGHT = 480;

interface SheetMaxHeight {
  maxHeight: number;
  /** For the view around the content, which receives the focus events of its fields. */
  onFocus: () => void;
  onBlur: () => void;
}

/** The native sheet takes its content's height, and clips content that exceeds the free space. */
export function useSheetMaxHeight(): SheetMaxHeight {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const reportedKeyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [hasFocusedField, setHasFocusedField] = useState(false);

  // From Android 12, keyboard events go to the sheet's own window, which the library does not watch.
  const estimatedKeyboardHeight =
    hasFocusedField && windowHeight >= COMPACT_WINDOW_HEIGHT
      ? windowHeight * ESTIMATED_KEYBOARD_FRACTION
      : 0;
  const bottomClearance = Math.max(
    insets.bottom,
    reportedKeyboardHeight || estimatedKeyboardHeight,
  );

  return {
    maxHeight: windowHeight - insets.top - TOP_CLEARANCE - bottomClearance,
    onFocus: () =>
      setHasFocusedField(Platform.OS === 'android' && !!TextInput.State.currentlyFocusedInput()),
    onBlur: () => setHasFocusedField(false),
  };
}
