import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Attachment } from '@/domain/attachment';
import { useRuntime } from '@/runtime/runtime-context';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { showImageViewer } from './image-viewer-state';

interface ImageTileProps {
  image: Attachment;
  label: string;
  /** A thumbnail has no room for the text of the missing state. */
  isThumbnail?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A stored image that opens full screen. */
export function ImageTile({ image, label, isThumbnail, style }: ImageTileProps): ReactNode {
  const styles = useStyles();
  const uri = useRuntime().services.files.resolveUri(image.localPath);
  const [missingUri, setMissingUri] = useState<string | null>(null);

  if (missingUri === uri) {
    return (
      <View accessible aria-label={`${label}, missing`} role="img" style={[styles.tile, style]}>
        <Icon color="textSecondary" icon={ImageOff} />
        {!isThumbnail && (
          <Text color="textSecondary" isCentered maxFontSizeMultiplier={1.3} variant="caption">
            No longer on this device
          </Text>
        )}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens it full screen"
      aria-label={label}
      onPress={() => showImageViewer(uri)}
      style={[styles.tile, style]}
    >
      <Image
        accessibilityLabel=""
        cachePolicy="memory"
        onError={() => setMissingUri(uri)}
        recyclingKey={image.id}
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.backgroundControl,
    borderRadius: radii.card,
    gap: spacing.xs,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.sm,
  },
}));
