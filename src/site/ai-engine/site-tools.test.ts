import { UNANNOTATED_TOOL_NAME } from '@dev/sites/ai-engine/plugin-tools';
import {
  collectReply,
  connectClient,
  createTransport,
  DRAFT_ID,
  listBodies,
  listToolCalls,
  startSiteForEachTest,
} from '@dev/sites/ai-engine/test-harness';
import { callTool } from '@dev/sites/model/reply-step';

const READ_DRAFT = callTool('wp_get_post', { ID: DRAFT_ID });

const fixture = startSiteForEachTest();

describe('offered tools', () => {
  test('include the categories of other plugins', async () => {
    await collectReply(await connectClient(fixture.site));

    expect(fixture.site.model.prompts[0]?.toolNames).toContain('stats_get_traffic');
  });

  test('are none when the chat has tools off', async () => {
    await collectReply(await connectClient(fixture.site), { toolsEnabled: false });

    expect(fixture.site.model.prompts[0]?.toolNames).toEqual([]);
  });

  test('are none when the MCP module is off', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.settings.hasMcpModule = false;

    expect((await client.fetchCatalog()).tools).toEqual([]);
  });
});

describe('unavailable tools', () => {
  test('an unannotated tool does not run, even when added after the last sync', async () => {
    const { site } = fixture;
    const client = await connectClient(site);
    await client.fetchCatalog();
    site.settings.hasUnannotatedTool = true;
    site.model.queueReply(callTool(UNANNOTATED_TOOL_NAME));

    const reply = await collectReply(client);

    expect(site.content.settings.link_report).toBeUndefined();
    expect(reply.outcomes).toMatchObject([
      { status: 'failed', result: expect.stringMatching(/^Not run.* without your approval/) },
    ]);
  });

  test('a write on a read-only site fails without a request for approval', async () => {
    const { site } = fixture;
    const client = await connectClient(site);
    site.settings.isReadOnly = true;
    site.model.queueReply(callTool('wp_create_post', { post_title: 'Rye' }));

    const reply = await collectReply(client);

    expect(reply).toMatchObject({ approvalRequests: [], outcomes: [{ status: 'failed' }] });
    expect(listToolCalls(site)).toEqual([]);
  });

  test('no chat request is sent when the tool definitions cannot be read', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.host.errorPage = { pattern: /mcp\/functions/, status: 503 };

    const reply = await collectReply(client);

    expect(reply.failure?.kind).toBe('unreachable');
    expect(listBodies(fixture.site, 'chats/submit')).toEqual([]);
  });
});

describe('read-only calls', () => {
  test('a truncated result is read again in full', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(READ_DRAFT);

    const { outcomes } = await collectReply(client);

    const permalink = fixture.site.content.findPost(DRAFT_ID)?.url;
    expect(outcomes).toMatchObject([{ isPartial: false, result: { permalink } }]);
  });

  test('a result stays partial when the engine does not report the arguments', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.settings.announcesToolCalls = false;
    fixture.site.model.queueReply(READ_DRAFT);

    const { outcomes } = await collectReply(client);

    expect(outcomes).toMatchObject([{ status: 'done', isPartial: true }]);
    expect(listToolCalls(fixture.site)).toEqual([]);
  });

  test('a result stays partial when the second read differs', async () => {
    const transport = createTransport((input, init) => {
      if (String(init?.body).includes('tools/call')) {
        fixture.site.content.updatePost(DRAFT_ID, { title: 'Edited meanwhile' });
      }
      return fetch(input, init);
    });
    const client = await connectClient(fixture.site, transport);
    fixture.site.model.queueReply(READ_DRAFT);

    const { outcomes } = await collectReply(client);

    expect(outcomes).toMatchObject([
      { isPartial: true, result: expect.stringContaining('Winter menu') },
    ]);
  });

  test.each(['請', 'x請', 'xx請'])(
    'a result that is cut inside %j is still reported',
    async (start) => {
      const client = await connectClient(fixture.site);
      const title = start + '請'.repeat(60);
      fixture.site.content.updatePost(DRAFT_ID, { title });
      fixture.site.model.queueReply(READ_DRAFT);

      const { outcomes } = await collectReply(client);

      expect(outcomes).toMatchObject([{ status: 'done', result: { post_title: title } }]);
    },
  );

  test('a failed read is reported as failed', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(callTool('wp_get_post', { ID: 1 }));

    expect((await collectReply(client)).outcomes).toMatchObject([{ status: 'failed' }]);
  });

  test('text before a read is kept, although the end frame omits it', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply('Let me look.', READ_DRAFT, 'It is a draft.');

    expect((await collectReply(client)).text).toBe('Let me look.\n\nIt is a draft.');
  });
});

test('fetchPost reads a custom post type through the snapshot tool', async () => {
  const post = {
    post_title: 'Rye loaf',
    post_content: 'Dense.',
    post_excerpt: '',
    post_name: 'rye-loaf',
    post_status: 'publish',
    permalink: 'https://bakery.test/product/rye-loaf/',
    post_modified: '2027-01-10 08:00:00',
  };
  const transport = createTransport(async (input, init) =>
    String(input).endsWith('mcp/v1/http')
      ? Response.json({ result: { content: [{ text: JSON.stringify({ post }) }] } })
      : fetch(input, init),
  );
  const client = await connectClient(fixture.site, transport);

  expect(await client.fetchPost(900)).toMatchObject({ title: 'Rye loaf', url: post.permalink });
});
