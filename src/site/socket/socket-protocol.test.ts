import { createServer } from 'node:http';

import { HARBOR_BAKERY } from '@dev/sites/content/seeds';
import { callTool } from '@dev/sites/model/reply-step';
import { startSocketSite } from '@dev/sites/socket/start-socket-site';
import { waitUntil } from '@dev/testing/generation/test-app';
import { setUpConnectedSite } from '@dev/testing/sites/contract-fixture';
import { setUpLoopbackServers } from '@dev/testing/sites/loopback-server';
import { catchFailure, createMessage } from '@dev/testing/sites/record-reply';

const STATUS = {
  cmsVersion: '6.8',
  pluginVersion: '4.0.3',
  user: { name: 'admin', role: 'administrator' },
};

const fixture = setUpConnectedSite('socket');
const startServer = setUpLoopbackServers();

function startFixedSite(status: number, body: string, headers = {}): Promise<string> {
  return startServer(createServer((_, response) => response.writeHead(status, headers).end(body)));
}

function connectUrl(url: string) {
  return fixture.connectCode(JSON.stringify({ v: 1, url, user: 'admin', token: 'token' }));
}

function getEmittedPayloads(eventName: string): unknown[] {
  return fixture.site.requestLog.filter(({ path }) => path === eventName).map(({ body }) => body);
}

describe('connectSocketSite', () => {
  test.each([
    [404, '{"code":"rest_no_route","message":""}', 'Plugin missing or older than required'],
    [404, '<html>Not found</html>', 'Plugin missing or older than required'],
    [
      200,
      JSON.stringify({ ...STATUS, pluginVersion: '3.9' }),
      'Plugin missing or older than required',
    ],
    [401, '{"code":"unauthorized","message":""}', 'This code no longer works'],
    [401, '{"code":"missing_authorization","message":""}', 'Your host removes Quoin’s sign-in'],
    [403, '{"code":"forbidden","message":""}', 'Account is not an administrator'],
    [403, 'error code: 1020', 'A firewall blocked the request'],
    [403, '<html>Blocked</html>', 'A firewall blocked the request'],
    [200, '{"cmsVersion":6}', 'The site sent something Quoin can’t read'],
  ])('status %i with %s gives “%s”', async (status, body, title) => {
    const failure = await catchFailure(connectUrl(await startFixedSite(status, body)));

    expect(failure?.title).toBe(title);
  });

  test('reads a status that follows a PHP notice', async () => {
    const url = await startFixedSite(
      200,
      `<b>Notice</b>: bad key [id] {x}${JSON.stringify(STATUS)}`,
    );

    expect(await connectUrl(url)).toMatchObject({ cmsVersion: '6.8' });
  });
});

describe('createSocketSiteClient', () => {
  test.each([401, 403])('a %i from the API rejects the credential', async (status) => {
    const client = fixture.createClientAt(await startFixedSite(status, '{}'));

    expect((await catchFailure(client.fetchPreferences()))?.kind).toBe('credentialRejected');
  });

  test('a site that now redirects elsewhere gets no socket and no token there', async () => {
    const url = await startFixedSite(301, '', { Location: fixture.site.url });
    fixture.site.requestLog.length = 0;

    const failure = await fixture.startReply({}, fixture.createClientAt(url)).ending;

    expect(failure?.title).toBe('The site has moved');
    expect(fixture.site.requestLog).toEqual([]);
  });

  test('a stop emits chat:stop', async () => {
    fixture.site.model.queueHeldReply('Partial');
    const reply = fixture.startReply();
    await waitUntil(() => reply.text === 'Partial');

    reply.stop();
    await waitUntil(() => getEmittedPayloads('chat:stop').length > 0);

    expect(getEmittedPayloads('chat:stop')).toEqual([{ conversationId: 'conversation-1' }]);
  });

  test('a rejection returns “user rejected”', async () => {
    fixture.site.model.queueReply(callTool('wp_delete_post', { ID: 214 }));

    await fixture.startReply().ending;

    expect(getEmittedPayloads('tool:decision')).toMatchObject([
      { decision: 'reject', result: 'user rejected' },
    ]);
  });

  test('an approval given while disconnected is not sent with the next reply', async () => {
    let approve!: () => void;
    fixture.site.model.queueReply(callTool('wp_delete_post', { ID: 214 }));
    const reply = fixture.startReply({
      decide: () =>
        new Promise((resolve) => (approve = () => resolve({ isApproved: true, jobId: 'job-1' }))),
    });
    await waitUntil(() => reply.approvalRequests.length === 1);
    fixture.site.dropConnections();
    await reply.ending;

    approve();
    await fixture.startReply().ending;

    expect(getEmittedPayloads('tool:decision')).toEqual([]);
    expect(getEmittedPayloads('chat:send')).toHaveLength(2);
  });

  test('a call to an extension needs approval', async () => {
    const messages = [createMessage('user', 'Order two loaves')];
    const reply = fixture.startReply({ messages, toolsEnabled: false, extensionIds: ['orders'] });

    await reply.ending;

    expect(reply.approvalRequests).toMatchObject([{ tool: 'orders_create_order' }]);
    expect(fixture.site.content.changes).toEqual([]);
  });

  test('a stored token still works after the fake site restarts', async () => {
    const restartedSite = await startSocketSite(HARBOR_BAKERY);

    const failure = await catchFailure(fixture.createClientAt(restartedSite.url).fetchCatalog());
    await restartedSite.close();

    expect(failure).toBeNull();
  });
});
