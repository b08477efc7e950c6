import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform, StyleSheet, Text, TextInput } from 'react-native';

import { showToast, ToastHost } from '../ui/toast';
import { confirmAction } from './confirm-sheet';
import { SheetHost } from './sheet-host';
import { pauseSheets, pauseSheetsDuring, showSheet, useSheetQueue } from './sheet-queue';

const CONFIRMATION = { title: 'Delete?', description: 'It is lost.', confirmLabel: 'Delete' };

beforeEach(() => useSheetQueue.setState({ entries: [], pauseCount: 0 }));

function dismissSheet() {
  fireEvent(screen.getByTestId('bottom-sheet'), 'accessibilityEscape');
}

test('confirmAction resolves with true on its button', async () => {
  const answer = confirmAction(CONFIRMATION);
  render(<SheetHost />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await answer).toBe(true);
});

test('confirmAction resolves with false when the sheet is dismissed', async () => {
  const answer = confirmAction(CONFIRMATION);
  render(<SheetHost />);

  dismissSheet();

  expect(await answer).toBe(false);
});

test('a second sheet waits for the first', () => {
  void showSheet(() => <Text>First</Text>);
  void showSheet(() => <Text>Second</Text>, new AbortController().signal);
  render(<SheetHost />);
  expect(screen.queryByText('Second')).toBeNull();

  dismissSheet();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a double tap opens its sheet once', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1000).mockReturnValueOnce(1200);
  void confirmAction(CONFIRMATION);
  void confirmAction(CONFIRMATION);
  render(<SheetHost />);

  dismissSheet();

  expect(screen.queryByTestId('bottom-sheet')).toBeNull();
});

test('an aborted sheet leaves the queue without being shown', () => {
  const controller = new AbortController();
  void showSheet(() => <Text>First</Text>);
  void showSheet(() => <Text>Second</Text>, controller.signal);
  render(<SheetHost />);

  act(() => controller.abort());
  dismissSheet();

  expect(screen.queryByTestId('bottom-sheet')).toBeNull();
});

test('a sheet waits until another presentation has closed', () => {
  const resumeSheets = pauseSheets();
  void showSheet(() => <Text>Approval</Text>);
  render(<SheetHost />);
  expect(screen.queryByText('Approval')).toBeNull();

  act(resumeSheets);

  expect(screen.getByText('Approval')).toBeOnTheScreen();
});

test('sheets resume after a system screen has failed', async () => {
  await expect(pauseSheetsDuring(() => Promise.reject(new Error('denied')))).rejects.toThrow();
  void showSheet(() => <Text>Approval</Text>);

  render(<SheetHost />);

  expect(screen.getByText('Approval')).toBeOnTheScreen();
});

test('a sheet that is aborted during a pause resolves without being shown', async () => {
  const controller = new AbortController();
  pauseSheets();
  const result = showSheet(() => <Text>Approval</Text>, controller.signal);

  controller.abort();

  await expect(result).resolves.toBeUndefined();
});

test('a focused field reserves the keyboard’s height on Android, which reports none', () => {
  const getMaxHeight = () =>
    Number(StyleSheet.flatten(screen.getByTestId('sheet-content').props.style).maxHeight);
  void showSheet(() => <TextInput aria-label="Search" />);
  render(<SheetHost />);
  const initialMaxHeight = getMaxHeight();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({} as TextInput);

  fireEvent(screen.getByLabelText('Search'), 'focus');

  expect(getMaxHeight() < initialMaxHeight).toBe(Platform.OS === 'android');
});

test('a toast appears inside an open sheet, and not behind it', () => {
  void showSheet(() => <Text>Details</Text>);
  render(
    <>
      <SheetHost />
      <ToastHost />
    </>,
  );

  act(() => showToast('Copied'));

  const toastsInSheet = within(screen.getByTestId('bottom-sheet')).getAllByText('Copied');
  expect(screen.getAllByText('Copied')).toHaveLength(toastsInSheet.length);
});
