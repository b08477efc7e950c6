import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { expoShareSheet } from './expo-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile passes the MIME type, which Android needs to list targets', async () => {
  await expoShareSheet.shareFile('file:///chat.md', 'text/markdown');

  expect(shareAsync).toHaveBeenCalledWith('file:///chat.md', { mimeType: 'text/markdown' });
});

test('shareLink shares the address as the message, because Android ignores url', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await expoShareSheet.shareLink('https://site.example/a.png');

  expect(share).toHaveBeenCalledWith({ message: 'https://site.example/a.png' });
});
