import BottomSheet, { type BottomSheetMethods } from '@expo/ui/community/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { ToastBanner } from '../ui/toast';
import { getVisibleEntry, removeSheet, type SheetEntry, useSheetQueue } from './sheet-queue';
import { useSheetMaxHeight } from './use-sheet-max-height';

/** The width of a Material 3 sheet on a tablet. */
const MAX_SHEET_WIDTH = 640;
/** A sheet that is closed before it was presented reports no dismissal. */
const DISMISSAL_TIMEOUT_MS = 800;

function PresentedSheet({ entry }: { entry: SheetEntry }): ReactNode {
  const { id, content, isClosing } = entry;
  const styles = useStyles();
  const sheetRef = useRef<BottomSheetMethods>(null);
  const { maxHeight, onFocus, onBlur } = useSheetMaxHeight();

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheetRef.current?.close();
    const timer = setTimeout(() => removeSheet(id), DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing]);

  return (
    <BottomSheet
      backgroundStyle={styles.background}
      enablePanDownToClose
      onDismiss={() => removeSheet(id)}
      ref={sheetRef}
    >
      <View
        onBlur={onBlur}
        onFocus={onFocus}
        style={[styles.content, { maxHeight }, isClosing && styles.closing]}
        testID="sheet-content"
      >
        {content}
        {!isClosing && <ToastBanner top={0} />}
      </View>
    </BottomSheet>
  );
}

/** Presents the sheets that `showSheet` queues. Mounted once, inside every provider. */
export function SheetHost(): ReactNode {
  const entry = useSheetQueue(getVisibleEntry);
  return entry ? <PresentedSheet entry={entry} key={entry.id} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  background: {
    backgroundColor: colors.backgroundElevated,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    margin: 'auto',
    maxWidth: MAX_SHEET_WIDTH,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
    paddingTop: spacing.sm,
  },
  // Android lays the content out at the window's width and centres it on the narrower sheet.
  content: { alignSelf: 'center', maxWidth: MAX_SHEET_WIDTH, width: '100%' },
  closing: { pointerEvents: 'none' },
}));
