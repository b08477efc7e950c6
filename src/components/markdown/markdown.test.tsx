import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Linking, ScrollView, StyleSheet } from 'react-native';

import { fonts } from '@/theme/tokens';

import { Markdown } from './markdown';
import * as spans from './spans';
import type { ImagePolicy } from './url-policy';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

const SITE_POLICY: ImagePolicy = {
  trustedOrigin: 'https://shop.example',
  untrustedImageAction: 'load',
};
const DEVICE_POLICY: ImagePolicy = { trustedOrigin: null, untrustedImageAction: 'openBrowser' };
const REMOTE_IMAGE = '![chart](https://images.example/a.png)';
const SITE_IMAGE = '![loaf](https://shop.example/a.png)';

const onImagePress = jest.fn();
const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

function createMarkdown(text: string, isStreaming = false, policy = SITE_POLICY): ReactElement {
  return (
    <Markdown
      imagePolicy={policy}
      isStreaming={isStreaming}
      onImagePress={onImagePress}
      text={text}
    />
  );
}

afterEach(() => jest.clearAllMocks());

test('a heading has the heading role', () => {
  render(createMarkdown('## Plan'));

  expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
});

test('bold italic text uses the font file that has both', () => {
  render(createMarkdown('a ***both***'));

  expect(screen.getByText('both')).toHaveStyle({ fontFamily: fonts.semiboldItalic });
});

test.each(['"a" (c) x -- y', '<b>a</b> <img src="https://images.example/a.png">'])(
  '%s is shown as written',
  (text) => {
    render(createMarkdown(text));

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('an ordered list counts from its first number', () => {
  render(createMarkdown('7. a\n7. b'));

  expect(screen.getAllByText(/^\d\.$/).map((marker) => marker.props.children)).toEqual([
    '7.',
    '8.',
  ]);
});

test('a task item announces its state instead of its brackets', () => {
  render(createMarkdown('- [x] Publish'));

  expect(screen.getByLabelText('Done')).toBeOnTheScreen();
  expect(screen.getByText('Publish')).toBeOnTheScreen();
});

test('each paragraph takes the direction of its first letter', () => {
  render(createMarkdown('12 שלום world\n\nHello עולם'));

  expect(screen.getByText('12 שלום world')).toHaveStyle({ textAlign: 'right' });
  expect(screen.getByText('Hello עולם')).not.toHaveStyle({ textAlign: 'right' });
});

test('a table scrolls sideways and gives a column one width in every row', () => {
  render(createMarkdown('| A | B |\n|---|--:|\n| x | A much longer cell |'));

  const { width } = StyleSheet.flatten(screen.getByText('A much longer cell').props.style);
  expect(screen.getByText('B')).toHaveStyle({ width, textAlign: 'right' });
  expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
});

test('Copy copies the code received so far', () => {
  render(createMarkdown('```php\necho 1;', true));
  screen.rerender(createMarkdown('```php\necho 1;\necho 2;\n', true));

  fireEvent.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(setStringAsync).toHaveBeenCalledWith('echo 1;\necho 2;');
});

test.each(['https://shop.example/a', 'http://shop.example/a', 'mailto:a@shop.example'])(
  'a link to %s opens',
  (url) => {
    render(createMarkdown(`[open](${url})`));

    fireEvent.press(screen.getByRole('link', { name: 'open' }));

    expect(openURL).toHaveBeenCalledWith(url);
  },
);

test.each(['[open](javascript:alert(1))', '[call](tel:123)', '[app](quoin://scan)', 'readme.md'])(
  '%s is not a link',
  (text) => {
    render(createMarkdown(text));

    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('an image from another host is not mounted until it is tapped', () => {
  render(createMarkdown(REMOTE_IMAGE));
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  fireEvent.press(screen.getByText('Tap to load from images.example'));

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe('https://images.example/a.png');
});

test('a tap on one image does not allow the image that replaces it', () => {
  render(createMarkdown(REMOTE_IMAGE));
  fireEvent.press(screen.getByText('Tap to load from images.example'));

  screen.rerender(createMarkdown('![chart](https://other.example/a.png)'));

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('a tap on an image in a device chat opens the browser and mounts no image', () => {
  render(createMarkdown(REMOTE_IMAGE, false, DEVICE_POLICY));

  fireEvent.press(screen.getByText('Open images.example in your browser'));

  expect(openURL).toHaveBeenCalledWith('https://images.example/a.png');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('a tap on a site image calls onImagePress', () => {
  render(createMarkdown(SITE_IMAGE));

  fireEvent.press(screen.getByRole('button', { name: 'loaf' }));

  expect(onImagePress).toHaveBeenCalledWith('https://shop.example/a.png');
});

test('a broken image can be loaded again', () => {
  render(createMarkdown(SITE_IMAGE));
  fireEvent(screen.UNSAFE_getByType(Image), 'error', { nativeEvent: { error: '404' } });

  fireEvent.press(screen.getByText('Couldn’t load. Tap to try again.'));

  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
});

test.each([
  ['paragraphs', `${'A paragraph\n\n'.repeat(300)}La`],
  ['a list', `${'- An item\n'.repeat(300)}- La`],
  ['a table', `| A | B |\n|---|---|\n${'| a cell | a cell |\n'.repeat(300)}| La`],
])('a delta at the end of %s renders only the text that it changes', (_name, text) => {
  render(createMarkdown(text, true));
  const renderSpans = jest.spyOn(spans, 'renderSpans').mockClear();

  screen.rerender(createMarkdown(`${text}st`, true));

  expect(screen.getByText('Last')).toBeOnTheScreen();
  expect(renderSpans).toHaveBeenCalledTimes(1);
});

test('1,000 nested quotes render their text', () => {
  render(createMarkdown(`${'> '.repeat(1000)}innermost`));

  expect(screen.getByText(/innermost$/)).toBeOnTheScreen();
});
