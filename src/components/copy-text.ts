import { setStringAsync } from 'expo-clipboard';

import { playHaptic } from '@/platform/haptics';

import { showFailure, showToast } from './ui/toast';

export function copyText(text: string): void {
  playHaptic('selection');
  setStringAsync(text).then(() => showToast('Copied'), showFailure);
}
