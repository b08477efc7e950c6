import fc from 'fast-check';

import { waitUntil } from '@dev/testing/generation/test-app';
import { PROTOCOLS, setUpConnectedSite } from '@dev/testing/sites/contract-fixture';
import { createChunkingProxy, setUpLoopbackServers } from '@dev/testing/sites/loopback-server';
import { createMessage } from '@dev/testing/sites/record-reply';

const MULTI_BYTE_TEXT = 'Café 請求書 🥐👩‍🍳 مرحبا\n\ndata: {"x"}';

describe.each(PROTOCOLS)('streamReply over %s', (protocol) => {
  const fixture = setUpConnectedSite(protocol);
  const startServer = setUpLoopbackServers();

  test('delivers text before the reply has ended', async () => {
    const release = fixture.site.model.queueHeldReply('First part', ' and the rest.');
    const reply = fixture.startReply();

    await waitUntil(() => reply.text === 'First part');
    release();

    expect(await reply.ending).toBeNull();
    expect(reply.text).toBe('First part and the rest.');
  });

  test('gives the model exactly the path that it is sent', async () => {
    const messages = [
      createMessage('user', 'One'),
      createMessage('assistant', 'Two'),
      createMessage('user', 'Three'),
    ];

    await fixture.startReply({ messages }).ending;

    expect(fixture.site.model.prompts[0]?.messages).toEqual(
      messages.map(({ role, text }) => ({ role, text })),
    );
  });

  test('sends only the start of a large earlier tool call', async () => {
    const content = 'word '.repeat(100_000);
    const call = { tool: 'wp_create_post', args: { content }, result: content, mutating: true };
    const toolCalls = [{ ...call, status: 'done' as const, isUndone: false }];
    const messages = [
      createMessage('user', 'One'),
      { ...createMessage('assistant', 'Two'), toolCalls },
      createMessage('user', 'Three'),
    ];

    expect(await fixture.startReply({ messages }).ending).toBeNull();

    const sentText = JSON.stringify(fixture.site.requestLog.map(({ body }) => body));
    expect(sentText).toContain('wp_create_post');
    expect(sentText.length).toBeLessThan(10_000);
  });

  test('keeps reasoning apart from the text', async () => {
    fixture.site.model.queueReply({ type: 'reasoning', text: 'Weighing it up.' }, 'Yes.');
    const reply = fixture.startReply();

    await reply.ending;

    expect(reply.events).toContainEqual(expect.objectContaining({ type: 'reasoningDelta' }));
    expect(reply.text).toBe('Yes.');
  });

  test('reports a generated image as a URL on the site', async () => {
    const reply = fixture.startReply({ isImageRequest: true });

    await reply.ending;

    expect(reply.events.filter(({ type }) => type === 'image')).toEqual([
      { type: 'image', url: expect.stringContaining(fixture.site.url) },
    ]);
  });

  test('a stop resolves the reply and keeps its partial text', async () => {
    const release = fixture.site.model.queueHeldReply('Partial', ' and late.');
    const reply = fixture.startReply();
    await waitUntil(() => reply.text === 'Partial');

    reply.stop();
    release();

    expect(await reply.ending).toBeNull();
    expect(reply.text).toBe('Partial');
  });

  test('a stop straight after the start sends nothing to the model', async () => {
    const reply = fixture.startReply();

    reply.stop();

    expect(await reply.ending).toBeNull();
    expect(fixture.site.model.prompts).toEqual([]);
  });

  test('a refusal fails with the site’s reason', async () => {
    fixture.site.model.queueReply({ type: 'refusal', message: 'Against the policy.' });

    expect((await fixture.startReply().ending)?.detail).toContain('Against the policy.');
  });

  test('a dropped connection fails as interrupted, and the question is not sent again', async () => {
    fixture.site.model.queueHeldReply('Partial');
    const reply = fixture.startReply();
    await waitUntil(() => reply.text === 'Partial');

    fixture.site.dropConnections();

    expect((await reply.ending)?.kind).toBe('interrupted');
    expect(fixture.site.model.prompts).toHaveLength(1);
  });

  test('a malformed event fails with a clear message', async () => {
    fixture.site.model.queueReply('Partial', { type: 'malformedEvent' });

    expect((await fixture.startReply().ending)?.title).toBe(
      'The site sent something Quoin can’t read',
    );
  });

  test('two replies at once do not mix', async () => {
    const release = fixture.site.model.queueHeldReply('One', ' two');
    const firstReply = fixture.startReply();
    await waitUntil(() => firstReply.text === 'One');
    fixture.site.model.queueReply('Other');
    const secondReply = fixture.startReply({ conversationId: 'conversation-2' });

    await secondReply.ending;
    release();
    await firstReply.ending;

    expect([firstReply.text, secondReply.text]).toEqual(['One two', 'Other']);
  });

  test('the text is the same however the bytes are chunked', async () => {
    const sizesArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });

    const property = fc.asyncProperty(sizesArbitrary, async (sizes) => {
      let index = 0;
      const proxy = createChunkingProxy(fixture.site.url, () => sizes[index++ % sizes.length]!);
      const client = fixture.createClientAt(await startServer(proxy));
      fixture.site.model.queueReply(MULTI_BYTE_TEXT);
      const reply = fixture.startReply({ toolsEnabled: false }, client);

      expect(await reply.ending).toBeNull();
      expect(reply.text).toBe(MULTI_BYTE_TEXT);
    });

    // One byte at a time splits every multi-byte character.
    await fc.assert(property, { seed: 9, numRuns: 15, examples: [[[1]]] });
  });
});
