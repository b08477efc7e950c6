import type { SitePromptMessage } from '@/site/site-client';
import {
  collectReply,
  connectClient,
  listBodies,
  startSiteForEachTest,
} from '@dev/sites/ai-engine/test-harness';
import { createMessage } from '@dev/testing/sites/record-reply';

const PUBLISH_CALL: SitePromptMessage['toolCalls'][number] = {
  tool: 'wp_update_post',
  args: { ID: 214, post_status: 'publish' },
  mutating: true,
  status: 'done',
  result: null,
  isUndone: false,
};

const fixture = startSiteForEachTest();

async function sendHistory(...history: SitePromptMessage[]) {
  const messages = [...history, createMessage('user', 'And now?')];
  const reply = await collectReply(await connectClient(fixture.site), { messages });
  return { ...reply, promptMessages: fixture.site.model.prompts[0]?.messages ?? [] };
}

describe('history', () => {
  test('the request disables the provider’s stored thread', async () => {
    await sendHistory();

    expect(listBodies(fixture.site, 'chats/submit')).toMatchObject([
      { historyStrategy: 'internal', previousResponseId: 'none' },
    ]);
  });

  test.each([
    [{ status: 'done' }, /wp_update_post.*publish.*ran once/],
    [{ status: 'rejected' }, /did not run: user rejected/],
    [{ status: 'unknown' }, /unknown outcome/],
    [{ isUndone: true }, /since undone/],
  ] as const)('an earlier call with %j is described to the model', async (fields, expectedText) => {
    const { promptMessages } = await sendHistory(
      createMessage('user', 'Publish it'),
      createMessage('assistant', '', { toolCalls: [{ ...PUBLISH_CALL, ...fields }] }),
    );

    expect(promptMessages[1]?.text).toMatch(expectedText);
  });

  test('a long result is truncated between characters', async () => {
    const toolCalls = [{ ...PUBLISH_CALL, result: `x${'😀'.repeat(50_000)}` }];

    const { promptMessages } = await sendHistory(createMessage('assistant', '', { toolCalls }));

    expect(promptMessages[0]?.text).toContain('😀… (truncated)');
  });

  test('an empty reply is left out', async () => {
    const { promptMessages } = await sendHistory(
      createMessage('user', 'Hello'),
      createMessage('assistant', ''),
    );

    expect(promptMessages.map(({ role }) => role)).toEqual(['user', 'user']);
  });

  test('more than 100 messages are trimmed, with a notice', async () => {
    const history = Array.from({ length: 120 }, (_, index) =>
      createMessage(index % 2 === 0 ? 'user' : 'assistant', `Message ${index}`),
    );

    const { promptMessages, events } = await sendHistory(...history);

    expect(promptMessages[0]).toEqual({ role: 'user', text: 'Message 20' });
    expect(events).toContainEqual({ type: 'notice', notice: 'historyTrimmed' });
  });
});

describe('message length', () => {
  test('32,001 characters are refused without a request', async () => {
    const client = await connectClient(fixture.site);

    const reply = await collectReply(client, {
      messages: [createMessage('user', 'x'.repeat(32_001))],
    });

    expect(reply.failure?.title).toBe('This message is too long');
    expect(fixture.site.requestLog).toEqual([]);
  });

  test('counts code points, as the plugin does', async () => {
    const client = await connectClient(fixture.site);

    const reply = await collectReply(client, {
      messages: [createMessage('user', '😀'.repeat(32_000))],
    });

    expect(reply.failure).toBeNull();
  });
});

describe('chatId', () => {
  test('a new one is reported as the remoteId', async () => {
    const { events } = await sendHistory();

    const remoteId = listBodies(fixture.site, 'chats/submit')[0]?.chatId;
    expect(events).toContainEqual({ type: 'remoteIdChanged', remoteId });
  });

  test('a stored remoteId is used again', async () => {
    await collectReply(await connectClient(fixture.site), { remoteId: 'stored' });

    expect(listBodies(fixture.site, 'chats/submit')).toMatchObject([{ chatId: 'stored' }]);
  });
});

describe('models', () => {
  test('a name with a slash reaches the site unchanged', async () => {
    const { site } = fixture;
    site.content.models = [{ ...site.content.models[0]!, id: 'meta/llama', provider: 'Router/EU' }];
    const client = await connectClient(site);
    const { models } = await client.fetchCatalog();

    await collectReply(client, { modelId: models[0]!.id });

    expect(site.model.prompts[0]?.modelId).toBe('meta/llama');
  });
});

describe('extensions', () => {
  test('tool servers and functions are unavailable, and knowledge bases exclusive', async () => {
    const { extensions } = await (await connectClient(fixture.site)).fetchCatalog();

    const unavailableReason = expect.stringContaining('without asking');
    expect(extensions).toMatchObject([
      { name: 'Recipes', unavailableReason: null, exclusiveGroup: 'knowledgeBase' },
      { name: 'Staff handbook', unavailableReason: null, exclusiveGroup: 'knowledgeBase' },
      { type: 'mcpServer', unavailableReason },
      { type: 'function', unavailableReason },
    ]);
  });

  test('a function that is also a site tool points to Site tools', async () => {
    const { site } = fixture;
    site.content.extensions = [
      { id: '7', type: 'function', name: 'stats_get_traffic', description: '' },
    ];

    const { extensions } = await (await connectClient(site)).fetchCatalog();

    expect(extensions[0]?.unavailableReason).toContain('Turn on Site tools');
  });

  test('only one knowledge base is sent, whatever is enabled', async () => {
    const client = await connectClient(fixture.site);
    const { extensions } = await client.fetchCatalog();

    await collectReply(client, { extensionIds: extensions.map(({ id }) => id) });

    const [body] = listBodies(fixture.site, 'chats/submit');
    expect(body?.embeddingsEnvId).toBe('recipes');
    expect(JSON.stringify(body)).not.toMatch(/handbook|orders|newsletter/);
  });
});
