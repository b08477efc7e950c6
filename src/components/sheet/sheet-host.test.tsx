import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { confirmAction } from './confirm-sheet';
import { SheetHost } from './sheet-host';
import { showSheet, useSheetQueue } from './sheet-queue';

const CONFIRMATION = { title: 'Delete?', description: 'It is lost.', confirmLabel: 'Delete' };

beforeEach(() => useSheetQueue.setState({ entries: [] }));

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
  void showSheet(() => <Text>Second</Text>);
  render(<SheetHost />);
  expect(screen.queryByText('Second')).toBeNull();

  dismissSheet();

  expect(screen.getByText('Second')).toBeOnTheScreen();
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
