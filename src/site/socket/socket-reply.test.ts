import { createServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import { Server, type Socket } from 'socket.io';

import { waitUntil } from '@dev/testing/generation/test-app';
import { setUpLoopbackServers } from '@dev/testing/sites/loopback-server';
import {
  type RecordedReply,
  recordReply,
  type ReplyOptions,
} from '@dev/testing/sites/record-reply';
import { createTestServices } from '@dev/testing/test-services';

import type { ToolDecision } from '../site-client';
import { createSocketSiteClient } from './socket-protocol';

const DELETE_REQUEST = {
  callId: 'call-1',
  tool: 'wp_delete_post',
  args: { ID: 1 },
  mutating: true,
};
const TOOLS = [{ name: 'wp_delete_post', mutating: true }];
const APPROVAL: ToolDecision = { isApproved: true, jobId: 'job-1' };
const SHORT_TIMEOUT_MS = 2000;

const startServer = setUpLoopbackServers();
const transport = createTestServices();

interface Exchange {
  reply: RecordedReply;
  /** The site's end of the connection, after it received `chat:send`. */
  socket: Socket;
  decisions: unknown[];
}

/** Starts a reply from a site in a subdirectory, which emits only what the test tells it to. */
async function startExchange(options?: ReplyOptions, timeoutMs?: number): Promise<Exchange> {
  const httpServer = createServer((_, response) => response.end(JSON.stringify(TOOLS)));
  const io = new Server(httpServer, { path: '/blog/socket.io' });
  const baseUrl = `${await startServer(httpServer)}/blog`;
  const credentials = {
    baseUrl,
    apiUrl: baseUrl,
    token: 'token',
    username: 'admin',
    credentialId: null,
  };
  const reply = recordReply(createSocketSiteClient(credentials, transport, timeoutMs), options);
  const decisions: unknown[] = [];

  return new Promise((resolve) => {
    io.on('connection', (socket) => {
      socket.on('tool:decision', (decision) => decisions.push(decision));
      socket.on('chat:send', () => resolve({ reply, socket, decisions }));
    });
  });
}

test.each([undefined, null, 'false', 0])(
  'a call whose mutating flag is %p needs approval',
  async (mutating) => {
    const { reply, socket, decisions } = await startExchange();

    socket.emit('tool:request', { ...DELETE_REQUEST, tool: 'unlisted', mutating });
    await waitUntil(() => decisions.length > 0);

    expect(reply.approvalRequests).toEqual([{ ...DELETE_REQUEST, tool: 'unlisted' }]);
  },
);

test('a tool that the site lists as mutating needs approval, whatever its request says', async () => {
  const { reply, socket } = await startExchange();

  socket.emit('tool:request', { ...DELETE_REQUEST, mutating: false });
  await waitUntil(() => reply.approvalRequests.length + reply.events.length > 0);

  expect(reply.approvalRequests).toEqual([DELETE_REQUEST]);
});

test('a change that the site ran without waiting is reported with its outcome', async () => {
  const { reply, socket } = await startExchange({ decide: () => new Promise(jest.fn()) });

  socket.emit('tool:request', DELETE_REQUEST);
  socket.emit('tool:result', { callId: 'call-1', status: 'done', undoRef: 'change-1' });
  await reply.ending;

  expect(reply.events).toMatchObject([
    { type: 'toolStarted', request: DELETE_REQUEST },
    { type: 'toolResult', outcome: { status: 'done', undoRef: 'change-1' } },
  ]);
});

test('a repeated tool:request gets no second approval', async () => {
  const { reply, socket, decisions } = await startExchange({ decide: () => APPROVAL });
  socket.emit('tool:request', DELETE_REQUEST);
  socket.emit('tool:request', DELETE_REQUEST);
  await waitUntil(() => decisions.length > 0);

  socket.emit('tool:request', { ...DELETE_REQUEST, args: { ID: 2 } });
  socket.emit('chat:done');
  await waitUntil(() => socket.disconnected);

  expect(reply.approvalRequests).toHaveLength(1);
  expect(decisions).toHaveLength(1);
});

test('calls that arrive together are decided one at a time', async () => {
  const { reply, socket } = await startExchange({ decide: () => new Promise(jest.fn()) });

  socket.emit('tool:request', DELETE_REQUEST);
  socket.emit('tool:request', { ...DELETE_REQUEST, callId: 'call-2' });
  socket.emit('chat:delta', { text: 'Both sent' });
  await waitUntil(() => reply.text === 'Both sent' && reply.approvalRequests.length > 0);

  expect(reply.approvalRequests).toEqual([DELETE_REQUEST]);
});

test('an approved call without a result is reported as unknown', async () => {
  const { reply, socket, decisions } = await startExchange({ decide: () => APPROVAL });
  socket.emit('tool:request', DELETE_REQUEST);
  await waitUntil(() => decisions.length > 0);

  socket.conn.close();
  await reply.ending;

  expect(reply.outcomes).toMatchObject([{ status: 'unknown' }]);
});

test('a site that runs a rejected call ends the reply with a warning', async () => {
  const { reply, socket, decisions } = await startExchange();
  socket.emit('tool:request', DELETE_REQUEST);
  await waitUntil(() => decisions.length > 0);

  socket.emit('tool:result', { callId: 'call-1', status: 'done' });

  expect((await reply.ending)?.title).toBe('The site made a change without your approval');
});

test.each([
  ['chat:delta', null],
  ['chat:delta', { txt: 'misspelt' }],
  ['chat:done', { imageUrls: ['file:///photo.png'] }],
  ['chat:error', 'oops'],
  ['tool:request', { callId: 'call-1', tool: 'wp_delete_post', args: '{}' }],
  ['tool:result', { callId: 'never-requested', status: 'done' }],
])('a malformed %s (%j) fails the reply', async (name, payload) => {
  const { reply, socket } = await startExchange();

  socket.emit(name, payload);

  expect((await reply.ending)?.title).toBe('The site sent something Quoin can’t read');
});

test('an unknown event is ignored', async () => {
  const { reply, socket } = await startExchange();

  socket.emit('chat:usage', { tokens: 3 });
  socket.emit('chat:done');

  expect(await reply.ending).toBeNull();
});

test('a delta after chat:done is ignored', async () => {
  const { reply, socket } = await startExchange();

  socket.emit('chat:done');
  socket.emit('chat:delta', { text: 'Late' });
  await waitUntil(() => socket.disconnected);

  expect(reply.text).toBe('');
});

test('a reply over 10 MB is refused', async () => {
  const { reply, socket } = await startExchange();

  for (let count = 0; count < 11; count++)
    socket.emit('chat:delta', { text: 'x'.repeat(1024 * 1024) });

  expect((await reply.ending)?.title).toBe('The site’s answer is too large');
});

test('a silent site times out', async () => {
  const { reply } = await startExchange({}, SHORT_TIMEOUT_MS);

  expect((await reply.ending)?.title).toBe('The site stopped answering');
});

test('the timeout pauses while the user decides, and runs again afterwards', async () => {
  const decide = () => delay(SHORT_TIMEOUT_MS * 1.25, APPROVAL);
  const { reply, socket, decisions } = await startExchange({ decide }, SHORT_TIMEOUT_MS);

  socket.emit('tool:request', DELETE_REQUEST);

  expect((await reply.ending)?.title).toBe('The site stopped answering');
  expect(decisions).toMatchObject([{ decision: 'approve', jobId: 'job-1' }]);
});
