import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Attachment } from '@/domain/attachment';
import type { MessageRole } from '@/domain/message';
import { spacing } from '@/theme/tokens';

import { ImageTile } from './ImageTile';

/** The longest side of an image that stands alone. */
export const SINGLE_IMAGE_SIZES: Record<MessageRole, number> = { user: 200, assistant: 320 };
const GRID_TILE_SIZE = 116;
const GRID_GAP = spacing.xs;
/** A panorama or a long screenshot is cropped to this ratio. */
const MAX_ASPECT_RATIO = 2;

function getSingleImageStyle({ width, height }: Attachment, role: MessageRole): ViewStyle {
  const aspectRatio = Math.min(Math.max(width / height, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return {
    aspectRatio,
    maxWidth: '100%',
    width: SINGLE_IMAGE_SIZES[role] * Math.min(aspectRatio, 1),
  };
}

interface MessageImagesProps {
  images: Attachment[];
  role: MessageRole;
}

export function MessageImages({ images, role }: MessageImagesProps): ReactNode {
  if (images.length === 0) return null;
  const isGrid = role === 'user' && images.length > 1;
  const noun = role === 'user' ? 'Photo' : 'Generated image';
  return (
    <View style={[styles.images, role === 'user' && styles.photos]}>
      {images.map((image, index) => (
        <ImageTile
          image={image}
          key={image.id}
          label={images.length > 1 ? `${noun} ${index + 1} of ${images.length}` : noun}
          style={isGrid ? styles.gridTile : getSingleImageStyle(image, role)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  images: { alignItems: 'flex-start', flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  photos: {
    alignSelf: 'flex-end',
    justifyContent: 'flex-end',
    width: 2 * GRID_TILE_SIZE + GRID_GAP,
  },
  gridTile: { height: GRID_TILE_SIZE, width: GRID_TILE_SIZE },
});
