import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './use-today';

afterEach(() => jest.useRealTimers());

test('useToday changes at midnight', () => {
  jest.useFakeTimers({ now: new Date(2026, 0, 11, 23, 59) });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toEqual(new Date(2026, 0, 12));
});
