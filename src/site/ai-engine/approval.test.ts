import {
  approveCall,
  collectReply,
  connectClient,
  createTransport,
  DRAFT_ID,
  listBodies,
  listToolCalls,
  rejectCall,
  startSiteForEachTest,
} from '@dev/sites/ai-engine/test-harness';
import { callTool } from '@dev/sites/model/reply-step';

const DRAFT_ARGUMENTS = { post_title: 'Approved title', post_status: 'draft' };
const CREATE_DRAFT = callTool('wp_create_post', DRAFT_ARGUMENTS);
const PUBLISH_OTHER = callTool('wp_create_post', { post_title: 'Other', post_status: 'publish' });

const fixture = startSiteForEachTest();

function listChangedTitles(): string[] {
  return fixture.site.content.changes.map((change) => change.title);
}

describe('exact approval', () => {
  test('only the approved arguments run when the model changes them afterwards', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(CREATE_DRAFT, PUBLISH_OTHER);

    const reply = await collectReply(client, {
      decide: ({ args }) => (args.post_status === 'draft' ? approveCall() : rejectCall()),
    });

    expect(listChangedTitles()).toEqual(['Approved title']);
    expect(reply.approvalRequests.map(({ args }) => args.post_title)).toEqual([
      'Approved title',
      'Other',
    ]);
  });

  test('the site runs any arguments for a tool that wpToolsAllowed names', async () => {
    const transport = createTransport((input, init) => {
      if (!String(input).endsWith('chats/submit')) return fetch(input, init);
      const body = { ...JSON.parse(String(init?.body)), wpToolsAllowed: ['wp_create_post'] };
      return fetch(input, { ...init, body: JSON.stringify(body) });
    });
    const client = await connectClient(fixture.site, transport);
    fixture.site.model.queueReply(PUBLISH_OTHER);

    await collectReply(client, { decide: rejectCall });

    expect(listChangedTitles()).toEqual(['Other']);
  });

  test('no request has wpToolsAllowed', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(CREATE_DRAFT);

    await collectReply(client);

    expect(listBodies(fixture.site, 'chats/submit')).toHaveLength(2);
    expect(JSON.stringify(fixture.site.requestLog)).not.toContain('wpToolsAllowed');
  });

  test('the call is sent once, with the shown arguments and the job id', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(CREATE_DRAFT);

    await collectReply(client, { decide: () => ({ isApproved: true, jobId: 'job-1' }) });

    expect(listToolCalls(fixture.site)).toEqual([
      { name: 'wp_create_post', arguments: DRAFT_ARGUMENTS, _meta: { jobId: 'job-1' } },
    ]);
  });

  test('a repeat of the approved call needs its own approval', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(CREATE_DRAFT, CREATE_DRAFT);
    const decisions = [approveCall(), rejectCall()];

    await collectReply(client, { decide: () => decisions.shift()! });

    expect(listChangedTitles()).toEqual(['Approved title']);
  });

  test('empty arguments, which PHP encodes as an array, are shown as an object', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(callTool('wp_create_post', {}));

    const reply = await collectReply(client, { decide: rejectCall });

    expect(reply.approvalRequests[0]?.args).toEqual({});
  });
});

describe('resuming the turn', () => {
  test('the model gets the question, its own call and the result', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply('Drafting it.', CREATE_DRAFT);

    await collectReply(client);

    expect(fixture.site.model.prompts[1]?.messages).toEqual([
      { role: 'user', text: 'Hello' },
      { role: 'assistant', text: expect.stringMatching(/^Drafting it\..*Approved title/s) },
      { role: 'user', text: expect.stringMatching(/ran once.*Post created ID 215/s) },
    ]);
  });

  test('text before and after the call forms separate paragraphs', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply('Drafting it.', CREATE_DRAFT, 'Drafted.');

    expect((await collectReply(client)).text).toBe('Drafting it.\n\nDrafted.');
  });

  test('a rejection reaches the model as "user rejected"', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(CREATE_DRAFT);

    await collectReply(client, { decide: rejectCall });

    expect(fixture.site.model.prompts[1]?.messages.at(-1)?.text).toContain('user rejected');
  });

  test('a model that keeps requesting rejected calls is cut off', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(...Array.from({ length: 15 }, () => CREATE_DRAFT));

    const reply = await collectReply(client, { decide: rejectCall });

    expect(reply.failure?.title).toBe('The assistant is stuck');
    expect(reply.approvalRequests).toHaveLength(10);
  });
});

describe('stopping', () => {
  test('ends a reply that waits for a decision', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(CREATE_DRAFT);
    const controller = new AbortController();

    const reply = await collectReply(client, {
      signal: controller.signal,
      decide: () => new Promise(() => controller.abort()),
    });

    expect(reply.failure).toBeNull();
    expect(fixture.site.model.prompts).toHaveLength(1);
  });

  test('prevents an approval that arrives afterwards', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.model.queueReply(CREATE_DRAFT);
    const controller = new AbortController();

    await collectReply(client, {
      signal: controller.signal,
      decide() {
        controller.abort();
        return approveCall();
      },
    });

    expect(listToolCalls(fixture.site)).toEqual([]);
  });

  test('still reports the outcome of a call that was already sent', async () => {
    const controller = new AbortController();
    const transport = createTransport((input, init) => {
      if (String(init?.body).includes('jobId')) controller.abort();
      return fetch(input, init);
    });
    const client = await connectClient(fixture.site, transport);
    fixture.site.model.queueReply(CREATE_DRAFT);

    const reply = await collectReply(client, { signal: controller.signal });

    expect(reply.outcomes).toMatchObject([{ status: 'done', undoRef: '1' }]);
    expect(fixture.site.model.prompts).toHaveLength(1);
  });

  test('leaves the site’s delete confirmation unanswered', async () => {
    const controller = new AbortController();
    const transport = createTransport((input, init) => {
      if (String(init?.body).includes('jobId')) controller.abort();
      return fetch(input, init);
    });
    const client = await connectClient(fixture.site, transport);
    fixture.site.model.queueReply(callTool('wp_delete_post', { ID: DRAFT_ID }));

    const reply = await collectReply(client, { signal: controller.signal });

    expect(reply.outcomes).toMatchObject([{ status: 'failed' }]);
    expect(fixture.site.confirmations).toMatchObject([{ isApproved: false }]);
  });
});
