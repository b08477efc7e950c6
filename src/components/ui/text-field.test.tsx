import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { TextField } from './text-field';

test('an error is announced on iOS, which has no live regions', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<TextField label="Name" />);

  screen.rerender(<TextField error="Enter a name." label="Name" />);

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter a name.']] : []);
});

test('the selection highlight is translucent on Android, which paints it unchanged', () => {
  render(<TextField label="Name" />);

  const colorPattern = Platform.OS === 'android' ? /^#\w{8}$/ : /^#\w{6}$/;
  expect(screen.getByLabelText('Name').props.selectionColor).toMatch(colorPattern);
});
