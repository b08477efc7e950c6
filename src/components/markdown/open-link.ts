import { Linking } from 'react-native';

import { FailureError } from '@/domain/failure';

import { showFailure } from '../ui/toast';
import { isOpenableUrl } from './url-policy';

/** Opens an http, https or mailto `url` in the system's app for it, and nothing else. */
export function openLink(url: string): void {
  if (!isOpenableUrl(url)) {
    showLinkFailure('Only web and email links can be opened.');
    return;
  }
  Linking.openURL(url).catch(() => showLinkFailure('No app on this device can open it.'));
}

function showLinkFailure(detail: string): void {
  showFailure(new FailureError({ kind: 'invalidInput', title: 'Can’t open this link', detail }));
}
