import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState } from 'react-native';

import { readDraftText } from '@/db/drafts';
import { parseConnectionCode } from '@/domain/connection-code';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';
import { type FakeSites, startFakeSites } from '@dev/sites/start-fake-sites';
import { renderWithRuntime } from '@dev/testing/render-app';
import { createTestServices } from '@dev/testing/test-services';

import { ConversationScreen } from './ConversationScreen';
import * as questionModule from './messages/QuestionMessage';
import * as replyModule from './messages/ReplyMessage';

const CONVERSATION_ID = 'chat';

let sites: FakeSites;
let runtime: Runtime;

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeMessage(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function waitUntilIdle(): Promise<void> {
  await waitFor(() => {
    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
    expect(runtime.queryClient.isFetching()).toBe(0);
  });
}

async function askQuestion(question: string, reply: string): Promise<void> {
  sites.socket.model.queueReply(reply);
  typeMessage(question);
  pressButton('Send');
  await screen.findByText(reply);
  await waitUntilIdle();
}

/** Delays every read and write until the returned function is called. */
function blockDatabase(): () => void {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  void runtime.database.read(() => released);
  return release;
}

beforeEach(async () => {
  sites = await startFakeSites();
  const services = createTestServices();
  await (await createRuntime(services)).sites.connectSite(parseConnectionCode(sites.socket.code));
  const routes = getMockContext({
    index: () => <ConversationScreen conversationId={CONVERSATION_ID} />,
  });
  runtime = await renderWithRuntime(<ExpoRoot context={routes} location="/" />, services);
  await screen.findByText('What’s next for Harbor Bakery?');
  await waitUntilIdle();
});

afterEach(() => sites.close());

test('a new chat says where the text goes', () => {
  expect(screen.getByText('Sent to Anthropic through your site')).toBeOnTheScreen();
});

test('Send is disabled while the message is blank', () => {
  typeMessage(' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a suggestion turns Site tools on and fills the composer', async () => {
  fireEvent.press(await screen.findByRole('button', { name: /traffic/ }));

  expect(screen.getByRole('switch', { name: 'Site tools' })).toBeChecked();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/traffic/);
});

test('finished messages do not render during a stream and 100 keystrokes', async () => {
  const questionSpy = jest.spyOn(questionModule, 'QuestionMessage');
  const replySpy = jest.spyOn(replyModule, 'ReplyMessage');
  await askQuestion('First question', 'First reply.');
  const releaseReply = sites.socket.model.queueHeldReply('Start', `${' word'.repeat(30)} end.`);
  typeMessage('Second question');
  pressButton('Send');
  await screen.findByText('Start');
  questionSpy.mockClear();
  replySpy.mockClear();

  for (let length = 1; length <= 100; length++) typeMessage('a'.repeat(length));
  releaseReply();
  await screen.findByText(/end\.$/);
  await waitUntilIdle();

  expect(questionSpy).not.toHaveBeenCalled();
  expect(new Set(replySpy.mock.calls.map(([{ message }]) => message.id)).size).toBe(1);
});

test('a finished reply is announced', async () => {
  await askQuestion('A question', 'A reply of several words.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Reply finished');
});

test('reasoning is collapsed until it is pressed', async () => {
  sites.socket.model.queueReply({ type: 'reasoning', text: 'Some thought.' }, 'A reply.');
  typeMessage('A question');
  pressButton('Send');
  await screen.findByText('A reply.');
  await waitUntilIdle();
  expect(screen.queryByText('Some thought.')).toBeNull();

  pressButton('Reasoning');

  expect(screen.getByText('Some thought.')).toBeOnTheScreen();
});

test('a screen reader action shows the actions of an earlier message', async () => {
  await askQuestion('First question', 'First reply.');
  await askQuestion('Second question', 'Second reply.');
  const firstReply = within(screen.getAllByTestId('reply')[0]!);
  expect(firstReply.queryByRole('button', { name: 'Regenerate' })).toBeNull();

  fireEvent(firstReply.getByRole('heading'), 'accessibilityAction');

  expect(firstReply.getByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
});

test('a double tap on Regenerate makes one sibling', async () => {
  await askQuestion('A question', 'First attempt.');
  sites.socket.model.queueReply('Second attempt.');

  pressButton('Regenerate');
  pressButton('Regenerate');

  await screen.findByText('2/2');
  await waitUntilIdle();
  expect(sites.socket.model.prompts).toHaveLength(2);
});

test('cancelling a changed edit asks first', async () => {
  await askQuestion('A question', 'A reply.');
  pressButton('Edit');
  await screen.findByText('Editing message');
  typeMessage('A careful rewrite');

  pressButton('Cancel editing');

  await screen.findByText('Discard your edit?');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('A careful rewrite');
  await act(async () => pressButton('Keep editing'));
});

test('the draft is saved when the app enters the background', async () => {
  await askQuestion('A question', 'A reply.');
  typeMessage('Half a thought');

  const storedText = await act(() => {
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([type, listener]) => type === 'change' && listener('background'));
    return readDraftText(runtime.database, CONVERSATION_ID);
  });

  expect(storedText).toBe('Half a thought');
});

test('a changed setting applies before its write ends', async () => {
  await askQuestion('A question', 'A reply.');
  const releaseDatabase = blockDatabase();
  fireEvent.press(screen.getByRole('switch', { name: 'Site tools' }));
  await screen.findByRole('switch', { name: 'Site tools', checked: true });

  const asking = askQuestion('Another question', 'Another reply.');
  releaseDatabase();
  await asking;

  expect(sites.socket.model.prompts.at(-1)?.toolNames).not.toEqual([]);
});
