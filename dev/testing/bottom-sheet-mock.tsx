import type { BottomSheetProps } from '@expo/ui/community/bottom-sheet';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

type BottomSheetMockProps = Pick<BottomSheetProps, 'children' | 'onDismiss'> & {
  ref?: Ref<{ close: () => void }>;
};

/** The native sheet reports its dismissal from SwiftUI or Compose, which Jest does not run. */
export default function BottomSheet({ ref, children, onDismiss }: BottomSheetMockProps): ReactNode {
  useImperativeHandle(ref, () => ({ close: () => onDismiss?.() }));
  return (
    <View onAccessibilityEscape={onDismiss} testID="bottom-sheet">
      {children}
    </View>
  );
}
