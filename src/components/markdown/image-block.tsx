import { Image } from 'expo-image';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { createContext, type ReactNode, use, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { createStylesHook, useTheme } from '@/theme/theme';
import { radii, sizes } from '@/theme/tokens';

import { Touchable } from '../ui/touchable';
import { ImagePlaceholder } from './image-placeholder';
import { openLink } from './open-link';
import type { ImageBlock } from './parser/nodes';
import { getImageAccess, type ImagePolicy } from './url-policy';

interface ImageOptions {
  imagePolicy: ImagePolicy;
  onImagePress?: (uri: string) => void;
}

export const ImageOptionsContext = createContext<ImageOptions>({
  imagePolicy: { trustedOrigin: null, untrustedImageAction: 'openBrowser' },
});

const MAX_IMAGE_HEIGHT = 360;
const LOADING_SIZE = { width: 320, height: 200 };

export function ImageBlockView({ block }: { block: ImageBlock }): ReactNode {
  const { imagePolicy, onImagePress } = use(ImageOptionsContext);
  const [isAllowed, setIsAllowed] = useState(false);
  const access = getImageAccess(block.url, imagePolicy);
  const description = block.description || 'Image';

  if (access.action === 'none') {
    return <ImagePlaceholder detail="This image can’t be shown" isBroken title={description} />;
  }
  if (access.action === 'openBrowser') {
    return (
      <ImagePlaceholder
        action={{ icon: ArrowUpRight, onPress: () => openLink(access.uri) }}
        detail={`Open ${access.host} in your browser`}
        title={description}
      />
    );
  }
  if (access.action === 'loadOnPress' && !isAllowed) {
    return (
      <ImagePlaceholder
        action={{ icon: Download, onPress: () => setIsAllowed(true) }}
        detail={`Tap to load from ${access.host}`}
        title={description}
      />
    );
  }
  return <LoadedImage description={description} onPress={onImagePress} uri={access.uri} />;
}

interface LoadedImageProps {
  uri: string;
  description: string;
  onPress?: (uri: string) => void;
}

function LoadedImage({ uri, description, onPress }: LoadedImageProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ImagePlaceholder
        action={{ icon: RotateCw, onPress: () => setHasFailed(false) }}
        detail="Couldn’t load. Tap to try again."
        isBroken
        title={description}
      />
    );
  }

  const { width, height } = size ?? LOADING_SIZE;
  const aspectRatio = width / height;
  const maxWidth = Math.max(sizes.touchTarget, Math.min(width, MAX_IMAGE_HEIGHT * aspectRatio));
  return (
    <Touchable
      aria-busy={size === null}
      aria-label={description}
      onPress={() => onPress?.(uri)}
      style={[styles.frame, { maxWidth }]}
    >
      <Image
        accessibilityLabel=""
        contentFit="contain"
        onError={() => setHasFailed(true)}
        onLoad={({ source }) => setSize(source.width > 0 ? source : LOADING_SIZE)}
        source={{ uri }}
        style={[styles.image, { aspectRatio: Math.max(aspectRatio, maxWidth / MAX_IMAGE_HEIGHT) }]}
      />
      {size === null && (
        <ActivityIndicator
          aria-label="Loading image"
          color={colors.textSecondary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    backgroundColor: colors.backgroundControl,
    borderRadius: radii.card,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    overflow: 'hidden',
  },
  image: { width: '100%' },
}));
