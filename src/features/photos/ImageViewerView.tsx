import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { EmptyState } from '@/components/ui/empty-state';
import { FailureCard } from '@/components/ui/failure-card';
import { IconButton } from '@/components/ui/icon-button';
import type { Failure } from '@/domain/failure';
import { getTheme, ThemeContext, useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const MAX_ZOOM_SCALE = 5;

interface ImageViewerViewProps {
  uri: string;
  shareFailure: Failure | null;
  onShare: () => void;
  onClose: () => void;
}

export function ImageViewerView(props: ImageViewerViewProps): ReactNode {
  const theme = getTheme('dark', useTheme().accent);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isMissing, setIsMissing] = useState(false);

  return (
    <ThemeContext value={theme}>
      <View style={[styles.viewer, { backgroundColor: theme.colors.backgroundGrouped }]}>
        {isMissing ? (
          <EmptyState
            description="It’s no longer on this device or at its address."
            icon={ImageOff}
            title="Couldn’t open this image"
          />
        ) : (
          <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
            <Image
              accessibilityLabel="Full-screen image"
              accessible
              allowDownscaling={false}
              cachePolicy="memory"
              contentFit="contain"
              onError={() => setIsMissing(true)}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              source={{ uri: props.uri }}
              style={fitContainer(aspectRatio, windowSize)}
            />
          </ResumableZoom>
        )}
        <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
          <View style={styles.buttons}>
            <IconButton fill="backgroundControl" icon={X} label="Close" onPress={props.onClose} />
            {!isMissing && (
              <IconButton
                fill="backgroundControl"
                icon={Share}
                label="Share"
                onPress={props.onShare}
              />
            )}
          </View>
          {props.shareFailure && <FailureCard failure={props.shareFailure} />}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  overlay: {
    gap: spacing.sm,
    left: spacing.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.md,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
