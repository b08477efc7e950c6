import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps, ReactElement } from 'react';

import { ComposerView } from './ComposerView';

const onSend = jest.fn();
const onStop = jest.fn();

function createComposer(props: Partial<ComponentProps<typeof ComposerView>> = {}): ReactElement {
  return (
    <ComposerView
      onAddPhotos={jest.fn()}
      onChangeText={jest.fn()}
      onSend={onSend}
      photoCount={0}
      placeholder="Ask anything"
      text="A question"
      {...props}
    />
  );
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function advanceTime(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a double tap on Send does not stop the reply', () => {
  render(createComposer());
  pressButton('Send');
  screen.rerender(createComposer({ onStop }));
  advanceTime(200);

  pressButton('Stop');

  expect(onStop).not.toHaveBeenCalled();
});

test('a double tap on Stop does not send the draft', () => {
  render(createComposer({ onStop }));
  advanceTime(1000);
  pressButton('Stop');
  screen.rerender(createComposer());
  advanceTime(200);

  pressButton('Send');

  expect(onStop).toHaveBeenCalledTimes(1);
  expect(onSend).not.toHaveBeenCalled();
});

test('too many photos are explained when there is no text', () => {
  render(createComposer({ text: '', photoCount: 5 }));

  expect(screen.getByText(/^Too many photos/)).toBeOnTheScreen();
});
