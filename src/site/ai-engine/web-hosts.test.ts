import {
  collectReply,
  connectClient,
  createTransport,
  DRAFT_ID,
  listToolCalls,
  parseCode,
  startSiteForEachTest,
} from '@dev/sites/ai-engine/test-harness';
import { callTool } from '@dev/sites/model/reply-step';
import { createMessage } from '@dev/testing/sites/record-reply';

import { connectAiEngineSite } from './ai-engine-protocol';

const PHP_NOTICE = '<b>Notice</b>: bad key [id] {x}';

const fixture = startSiteForEachTest();

describe('a host that strips Authorization', () => {
  test('is named when pairing, with the password that stays behind', async () => {
    fixture.site.host.stripsAuthorization = true;

    await expect(connectClient(fixture.site)).rejects.toMatchObject({
      failure: {
        kind: 'siteSetup',
        detail: expect.stringMatching(/Authorization header.*unused password/),
      },
    });
  });

  test('is named in a chat, without a request for a new scan', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.host.stripsAuthorization = true;

    const { failure } = await collectReply(client, { toolsEnabled: false });

    expect(failure).toMatchObject({ kind: 'siteSetup', title: expect.stringContaining('host') });
    expect(failure?.detail).not.toMatch(/scan/i);
  });
});

describe('stray output', () => {
  test.each([PHP_NOTICE, `<br />\n${PHP_NOTICE}<br />\n`, '\uFEFF', '\n\n'])(
    '%j before every response changes nothing',
    async (strayOutput) => {
      const { site } = fixture;
      site.host.strayOutput = strayOutput;
      const client = await connectClient(site);
      site.model.queueReply(callTool('wp_create_post', { post_title: 'Rye' }), 'Drafted.');

      const reply = await collectReply(client);

      expect(reply).toMatchObject({ text: 'Drafted.', outcomes: [{ status: 'done' }] });
      expect(listToolCalls(site)).toHaveLength(1);
    },
  );
});

describe('addresses', () => {
  test('a subdirectory with plain permalinks keeps its path and joins parameters with &', async () => {
    const { site } = fixture;
    Object.assign(site.settings, { directory: '/blog', usesPlainPermalinks: true });
    const client = await connectClient(site);

    const post = await client.fetchPost(DRAFT_ID);

    expect(post?.title).toBe('Winter menu');
    expect(site.requestLog[0]?.path).toContain(
      `/blog/index.php?rest_route=/wp/v2/posts/${DRAFT_ID}&context=edit`,
    );
  });

  test('a redirect of the scanned URL is resolved without the code or a credential', async () => {
    const { site } = fixture;
    site.settings.directory = '/blog';
    site.host.redirect = { from: '/old', to: '/blog' };
    const code = { ...parseCode(site.code), url: `${site.url}/old` };

    const { credentials } = await connectAiEngineSite(code, createTransport());

    expect(credentials.baseUrl).toBe(`${site.url}/blog`);
    expect(site.requestLog.filter(({ path }) => path.startsWith('/old'))).toMatchObject([
      { method: 'GET', authorization: null },
    ]);
  });

  test('a scanned URL that redirects to its www form pairs with that form', async () => {
    const { site } = fixture;
    const requestedHosts: string[] = [];
    // Answers for both names from the fake site, as if the bare name redirected to `www`.
    const transport = createTransport(async (input, init) => {
      const { host, pathname, search } = new URL(String(input));
      requestedHosts.push(host);
      const response = await fetch(site.url + pathname + search, init);
      const value = `https://www.bakery.test${pathname}${search}`;
      return Object.defineProperty(response, 'url', { value });
    });
    const code = { ...parseCode(site.code), url: 'https://bakery.test' };

    const { credentials } = await connectAiEngineSite(code, transport);

    expect(credentials.baseUrl).toBe('https://www.bakery.test');
    expect(requestedHosts.lastIndexOf('bakery.test')).toBe(0);
  });

  test('an approved call is not sent again after a redirect', async () => {
    const { site } = fixture;
    const client = await connectClient(site);
    site.model.queueReply(callTool('wp_create_post', { post_title: 'Rye' }));

    const reply = await collectReply(client, {
      decide() {
        site.host.redirect = { from: '/wp-json/mcp', to: '/moved/mcp' };
        return { isApproved: true, jobId: 'job' };
      },
    });

    expect(reply.failure?.title).toBe('The site has moved');
    expect(listToolCalls(site)).toHaveLength(1);
  });
});

describe('caches and proxies', () => {
  test('a cache that ignores headers does not serve a stale post', async () => {
    const { site } = fixture;
    site.host.cachesResponses = true;
    const client = await connectClient(site);
    await client.fetchPost(DRAFT_ID);

    site.content.updatePost(DRAFT_ID, { title: 'Spring menu' });

    expect((await client.fetchPost(DRAFT_ID))?.title).toBe('Spring menu');
  });

  test('a cache that answers ?rest_route= with the home page is bypassed', async () => {
    fixture.site.host.errorPage = { pattern: /rest_route/, status: 200 };

    const client = await connectClient(fixture.site);

    expect((await client.fetchCatalog()).pluginVersion).toBe('4.0.3');
  });

  test('a buffering proxy gives the same reply', async () => {
    const { site } = fixture;
    const client = await connectClient(site);
    site.host.buffersResponses = true;
    site.model.queueReply('All at once.');

    expect((await collectReply(client)).text).toBe('All at once.');
  });

  test('a gateway timeout page names the status', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.host.errorPage = { pattern: /chats\/submit/, status: 504 };

    expect((await collectReply(client)).failure?.detail).toContain('504');
  });
});

describe('firewalls', () => {
  test('a blocked question names the firewall and keeps the credential', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.host.firewallPattern = /<script/;

    const messages = [createMessage('user', 'What does <script>alert(1)</script> do?')];
    const { failure } = await collectReply(client, { messages });

    expect(failure).toMatchObject({ kind: 'refused', title: 'A firewall blocked the request' });
  });

  test('a blocked MCP route leaves the models usable and the tools unavailable', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.host.firewallPattern = /mcp\/v1\/http/;

    const { models, tools } = await client.fetchCatalog();

    expect(models).toHaveLength(fixture.site.content.models.length);
    expect(new Set(tools.map((tool) => tool.unavailableReason))).toEqual(
      new Set([expect.stringContaining('firewall')]),
    );
  });
});

test('a reply over 10 MB is refused', async () => {
  const client = await connectClient(fixture.site);
  fixture.site.model.queueReply(`${'x'.repeat(1024 * 1024)} `.repeat(11));

  expect((await collectReply(client)).failure?.title).toBe('The site’s answer is too large');
});
