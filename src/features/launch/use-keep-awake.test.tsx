import { renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createStore } from 'zustand';

import type { LiveReplies } from '@/generation/generation-manager';

import { IDLE_TIMEOUT_MS, useKeepAwake } from './use-keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.useFakeTimers();

const REPLY = { messageId: 'reply', text: '', reasoning: '', status: null, uploadProgress: null };

beforeEach(() => jest.clearAllMocks());

function startReply() {
  const liveReplies = createStore<LiveReplies>(() => ({}));
  renderHook(() => useKeepAwake(liveReplies));
  liveReplies.setState({ chat: REPLY });
  return liveReplies;
}

test('the screen stays on while a reply makes progress', () => {
  const liveReplies = startReply();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  liveReplies.setState({ chat: { ...REPLY, text: 'Hello' } });
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('the screen can lock once the reply has ended', () => {
  startReply().setState({}, true);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the screen can lock when a reply makes no progress', () => {
  startReply();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
