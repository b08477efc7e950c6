import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/loading-state';
import type { Attachment } from '@/domain/attachment';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { ImageTile } from './ImageTile';

const THUMBNAIL_SIZE = 68;
/** How far the remove button's target reaches past the thumbnail. It stays inside its parent. */
const BUTTON_OVERHANG = 10;

interface PhotoStripProps {
  photos: Attachment[];
  isImporting?: boolean;
  onRemove: (attachmentId: string) => void;
}

export function PhotoStrip({ photos, isImporting = false, onRemove }: PhotoStripProps): ReactNode {
  const styles = useStyles();
  if (photos.length === 0 && !isImporting) return null;
  return (
    <ScrollView
      contentContainerStyle={styles.strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.slot}>
          <ImageTile
            image={photo}
            isThumbnail
            label={`Attached photo ${index + 1}`}
            style={styles.thumbnail}
          />
          <View style={styles.remove}>
            <IconButton
              color="backgroundPrimary"
              fill="textPrimary"
              fillSize={20}
              icon={X}
              iconSize={13}
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo.id)}
            />
          </View>
        </View>
      ))}
      {isImporting && (
        <View style={styles.slot}>
          <View style={styles.thumbnail}>
            <LoadingState label="Preparing photo" />
          </View>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flexGrow: 0, flexShrink: 0 },
  strip: { paddingStart: spacing.md },
  slot: { paddingEnd: BUTTON_OVERHANG, paddingTop: BUTTON_OVERHANG },
  thumbnail: {
    backgroundColor: colors.backgroundControl,
    borderRadius: radii.control,
    height: THUMBNAIL_SIZE,
    width: THUMBNAIL_SIZE,
  },
  remove: { end: 0, position: 'absolute', top: 0 },
}));
