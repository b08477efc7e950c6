import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findAwaitingToolCall } from '@/db/tool-calls';
import { parseConnectionCode } from '@/domain/connection-code';
import type { JsonObject } from '@/domain/json';
import type { Scope } from '@/domain/scope';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';
import { HARBOR_BAKERY } from '@dev/sites/content/seeds';
import type { FakeSite } from '@dev/sites/fake-site';
import { callTool } from '@dev/sites/model/reply-step';
import { startSocketSite } from '@dev/sites/socket/start-socket-site';
import { renderWithRuntime } from '@dev/testing/render-app';
import { createTestServices } from '@dev/testing/test-services';

import { useToolApproval } from './use-tool-approval';

jest.mock('expo-router', () => ({
  ...jest.requireActual<object>('expo-router'),
  useIsFocused: () => true,
}));

const CONVERSATION_ID = 'conversation';
const DRAFT_ID = 214;
const PUBLISH_ARGS = { ID: DRAFT_ID, fields: { post_status: 'publish' } };

let site: FakeSite;
let runtime: Runtime;
/** While set, the app's HTTP requests wait for it. */
let requestGate: Promise<void> | null;

function OpenChat({ scope }: { scope: Scope }): null {
  useToolApproval(CONVERSATION_ID, scope);
  return null;
}

const getButton = (name: string) => screen.getByRole('button', { name });

const waitForEnabledApprove = () => waitFor(() => expect(getButton('Approve')).toBeEnabled());

const waitForClosedSheet = () =>
  waitFor(() => expect(screen.queryByTestId('bottom-sheet')).toBeNull());

async function requestApproval(tool: string, args: JsonObject): Promise<void> {
  const baseServices = createTestServices();
  const services = {
    ...baseServices,
    fetch: (async (input, init) => {
      await requestGate;
      return baseServices.fetch(input, init);
    }) satisfies typeof fetch,
  };
  const { sites } = await createRuntime(services);
  const scope = (await sites.connectSite(parseConnectionCode(site.code))).id;
  runtime = await renderWithRuntime(<OpenChat scope={scope} />, services);
  site.model.queueReply(callTool(tool, args));

  await runtime.generation.sendMessage({
    conversationId: CONVERSATION_ID,
    scope,
    settings: {
      folderId: null,
      modelRef: { kind: 'server', id: 'claude-sonnet' },
      modelName: 'Claude Sonnet',
      toolsEnabled: true,
      extensionIds: [],
    },
    text: 'Go ahead',
    attachmentIds: [],
    isImageRequest: false,
  });
  await waitForEnabledApprove();
}

/** Taps Approve, runs `interrupt` while the post is being read again, then lets the read finish. */
async function interruptRecheck(interrupt: () => void): Promise<void> {
  let openGate!: () => void;
  requestGate = new Promise((resolve) => (openGate = resolve));
  fireEvent.press(getButton('Approve'));
  await waitFor(() => expect(getButton('Approve')).toBeBusy());
  interrupt();
  await waitForClosedSheet();
  openGate();
  await waitFor(() => expect(runtime.queryClient.isMutating()).toBe(0));
}

beforeEach(async () => {
  requestGate = null;
  site = await startSocketSite(HARBOR_BAKERY);
});

afterEach(async () => {
  await runtime.generation.stopReply(CONVERSATION_ID);
  await site.close();
});

test('Approve runs the call and closes the sheet', async () => {
  await requestApproval('wp_update_post', PUBLISH_ARGS);

  fireEvent.press(getButton('Approve'));

  await waitForClosedSheet();
  await waitFor(() => expect(site.content.findPost(DRAFT_ID)?.status).toBe('publish'));
});

test('the request is announced with its summary and risk', async () => {
  await requestApproval('wp_update_post', PUBLISH_ARGS);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Approval needed. Publish “Winter menu”? Visible to the public',
  );
});

test('an edit to a published post is labelled public and shown as a word diff', async () => {
  await requestApproval('wp_alter_post', {
    ID: 198,
    field: 'post_content',
    search: 'seven',
    replace: 'nine',
  });

  expect(screen.getByText('Visible to the public')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Content: .*Removed: seven\. Added: nine\./)).toBeOnTheScreen();
});

test('a tool that is missing from the catalog is labelled as destructive', async () => {
  await requestApproval('shop_sync', {});

  expect(screen.getByText('May delete or overwrite')).toBeOnTheScreen();
});

test('a call without a usable post id does not claim that the post is missing', async () => {
  await requestApproval('wp_update_post', { ID: [DRAFT_ID], post_title: 'Soup' });

  expect(screen.getByText(/can’t tell which post/)).toBeOnTheScreen();
});

test('an unreadable post is reported, and the arguments still show', async () => {
  site.faults.failsPostReads = true;

  await requestApproval('wp_update_post', { ID: DRAFT_ID, post_title: 'Soup' });

  expect(screen.getByText('Couldn’t read the current post')).toBeOnTheScreen();
  expect(screen.getByText('"post_title": "Soup"')).toBeOnTheScreen();
});

test('a call on a post that stays unreadable can be approved', async () => {
  site.faults.failsPostReads = true;
  await requestApproval('wp_update_post', PUBLISH_ARGS);

  fireEvent.press(getButton('Approve'));

  await waitFor(() => expect(site.content.changes).toHaveLength(1));
});

test('Approve is held back when the post can no longer be read', async () => {
  await requestApproval('wp_update_post', PUBLISH_ARGS);
  site.faults.failsPostReads = true;

  fireEvent.press(getButton('Approve'));

  expect(await screen.findByText(/Approve again to go ahead/)).toBeOnTheScreen();
  expect(await findAwaitingToolCall(runtime.database, CONVERSATION_ID)).not.toBeNull();
});

test('dismissing the sheet during the recheck cancels the approval', async () => {
  await requestApproval('wp_update_post', PUBLISH_ARGS);

  await interruptRecheck(() =>
    fireEvent(screen.getByTestId('bottom-sheet'), 'accessibilityEscape'),
  );

  expect(await findAwaitingToolCall(runtime.database, CONVERSATION_ID)).not.toBeNull();
});

test('Reject during the recheck cancels the approval', async () => {
  await requestApproval('wp_update_post', PUBLISH_ARGS);

  await interruptRecheck(() => fireEvent.press(getButton('Reject')));

  expect(site.content.changes).toEqual([]);
});

test('markup stays text, and hidden characters are escaped wherever they appear', async () => {
  await requestApproval('wp_create_post', { post_title: '<b>Me\u202Enu</b>' });

  expect(screen.getByRole('heading')).toHaveTextContent('Save “<b>Me\\u202Enu</b>” as a draft?');
  expect(screen.getByText('Contains invisible characters')).toBeOnTheScreen();
  expect(screen.queryByText(/\u202E/)).toBeNull();
});

test('200 KB of arguments mount only their first rows', async () => {
  await requestApproval('wp_create_post', {
    post_title: 'Rye',
    post_content: 'rye '.repeat(50_000),
  });

  expect(screen.getAllByText(/(rye ){100}/).length).toBeLessThan(30);
});

test('Show all reveals the end of a long comparison', async () => {
  const content = `${'Rye bread. '.repeat(100)}Closing line.`;
  await requestApproval('wp_update_post', { ID: DRAFT_ID, post_content: content });
  expect(screen.queryByLabelText(/Closing line/)).toBeNull();

  fireEvent.press(getButton('Show all'));

  expect(await screen.findByLabelText(/Closing line/)).toBeOnTheScreen();
});
