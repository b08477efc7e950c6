import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useImageViewerState = create<{ uri: string | null }>(() => ({ uri: null }));

export function showImageViewer(uri: string): void {
  Keyboard.dismiss();
  useImageViewerState.setState({ uri });
}

export function hideImageViewer(): void {
  useImageViewerState.setState({ uri: null });
}
