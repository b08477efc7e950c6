import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { toFailure } from '@/domain/failure';
import { createStylesHook } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

import { getVisibleEntry, useSheetQueue } from '../sheet/sheet-queue';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Toast {
  title: string;
  /** Only a failure has one. */
  detail?: string;
}

const CONFIRMATION_DURATION_MS = 2000;
const FAILURE_DURATION_MS = 8000;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(title: string): void {
  useToastStore.setState({ toast: { title } });
}

/** Tells the user about a rejected action: `void saveTitle().catch(showFailure)`. */
export function showFailure(error: unknown): void {
  useToastStore.setState({ toast: toFailure(error) });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Announces and expires toasts. A sheet covers this view, so an open one shows them itself. */
export function ToastHost(): ReactNode {
  const isSheetOpen = useSheetQueue((queue) => getVisibleEntry(queue)?.isClosing === false);
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.detail ?? ''}`);
    const timer = setTimeout(
      hideToast,
      toast.detail ? FAILURE_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return isSheetOpen ? null : <ToastBanner top={insets.top + 60} />;
}

export function ToastBanner({ top }: { top: number }): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);

  if (!toast) return null;
  return (
    <View style={[styles.layer, { top }]}>
      <Animated.View entering={FadeInUp.duration(160)} style={styles.frame}>
        <Touchable
          accessibilityHint="Dismisses this message"
          onPress={hideToast}
          style={styles.toast}
        >
          {toast.detail !== undefined && <Icon color="backgroundPrimary" icon={CircleAlert} />}
          <View style={styles.text}>
            <Text color="backgroundPrimary" variant="rowStrong">
              {toast.title}
            </Text>
            {toast.detail !== undefined && (
              <Text color="backgroundPrimary" variant="caption">
                {toast.detail}
              </Text>
            )}
          </View>
        </Touchable>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: {
    flexDirection: 'row',
    justifyContent: 'center',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  frame: { flexShrink: 1, maxWidth: sizes.formMaxWidth },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.textPrimary,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1, gap: spacing.xxs },
}));
