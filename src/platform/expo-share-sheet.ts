import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './share-sheet';

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  shareLink: async (url) => void (await Share.share({ message: url })),
};
