import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { LOCAL_MODEL, MANY_MODELS, MODELS } from '@dev/gallery/chat-fixtures';

import { ModelPickerView } from './ModelPickerView';

function renderPicker(props: Partial<ComponentProps<typeof ModelPickerView>> = {}): jest.Mock {
  const onSelect = jest.fn();
  render(
    <ModelPickerView
      isOnline
      models={MODELS}
      onGetMoreModels={jest.fn()}
      onSelect={onSelect}
      {...props}
    />,
  );
  return onSelect;
}

test('a row names the model’s capabilities', () => {
  renderPicker();

  expect(
    screen.getByRole('radio', { name: 'GPT-5, Makes images, Reads photos, Uses tools' }),
  ).toBeOnTheScreen();
});

test('with no connection only an on-device model can be selected', async () => {
  const onSelect = renderPicker({ isOnline: false });

  for (const row of screen.getAllByRole('radio')) await userEvent.press(row);

  expect(onSelect.mock.calls).toEqual([[LOCAL_MODEL]]);
});

test('with no connection the Offline group comes first', () => {
  renderPicker({ isOnline: false });

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(LOCAL_MODEL.modelName);
});

test('requiredCapabilities hides the other models', () => {
  renderPicker({ requiredCapabilities: ['onDevice'] });

  expect(screen.getByRole('radio')).toHaveTextContent(LOCAL_MODEL.modelName);
});

test('a filter chip narrows a long list', () => {
  renderPicker({ models: MANY_MODELS });

  fireEvent.press(screen.getByRole('switch', { name: 'Makes images' }));

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a search without a match says so', () => {
  renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search models'), 'llama');

  expect(screen.getByText(/No model matches/)).toBeOnTheScreen();
});
