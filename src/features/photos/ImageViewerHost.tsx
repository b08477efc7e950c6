import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { toFailure } from '@/domain/failure';
import { useRuntime } from '@/runtime/runtime-context';

import { hideImageViewer, useImageViewerState } from './image-viewer-state';
import { ImageViewerView } from './ImageViewerView';

function ImageViewer({ uri }: { uri: string }): ReactNode {
  const { shareSheet } = useRuntime().services;
  const isMotionReduced = useReducedMotion();
  const sharing = useMutation({
    mutationFn: () =>
      /^https?:/i.test(uri)
        ? shareSheet.shareLink(uri)
        : shareSheet.shareFile(uri, uri.endsWith('.png') ? 'image/png' : 'image/jpeg'),
  });

  return (
    <Modal
      animationType={isMotionReduced ? 'none' : 'fade'}
      navigationBarTranslucent
      onRequestClose={hideImageViewer}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      transparent
    >
      <StatusBar style="light" />
      {/* An Android modal is a separate window, so gestures need their own root. */}
      <GestureHandlerRootView style={styles.root}>
        <ImageViewerView
          onClose={hideImageViewer}
          onShare={() => sharing.mutate()}
          shareFailure={sharing.error && toFailure(sharing.error)}
          uri={uri}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Presents the image that `showImageViewer` names. Mounted once. */
export function ImageViewerHost(): ReactNode {
  const uri = useImageViewerState((state) => state.uri);
  return uri === null ? null : <ImageViewer uri={uri} />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
