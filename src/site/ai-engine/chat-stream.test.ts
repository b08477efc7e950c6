import fc from 'fast-check';

import {
  collectReply,
  connectClient,
  createTransport,
  rejectCall,
  startSiteForEachTest,
} from '@dev/sites/ai-engine/test-harness';
import { callTool } from '@dev/sites/model/reply-step';

import { createAiEngineSiteClient } from './ai-engine-protocol';

const SITE_URL = 'https://bakery.test';

const fixture = startSiteForEachTest();

function formatFrame(frame: object): string {
  return `data: ${JSON.stringify(frame)}\n\n`;
}

function formatLiveFrame(data: string, subtype?: string): string {
  return formatFrame({ type: 'live', data, subtype });
}

function formatEndFrame(reply: string): string {
  return formatFrame({ type: 'end', data: JSON.stringify({ success: true, reply }) });
}

/** Splits `bytes` into chunks whose lengths cycle through `chunkLengths`. */
function createChunkedBody(bytes: Uint8Array, chunkLengths: number[]): ReadableStream {
  return new ReadableStream({
    start(controller) {
      for (let offset = 0, index = 0; offset < bytes.length; index++) {
        const length = chunkLengths[index % chunkLengths.length]!;
        controller.enqueue(bytes.slice(offset, offset + length));
        offset += length;
      }
      controller.close();
    },
  });
}

/** Returns the reply to a chat response with exactly this body. */
function readBody(...parts: string[]) {
  const credentials = {
    baseUrl: SITE_URL,
    apiUrl: `${SITE_URL}/wp-json`,
    username: 'admin',
    token: 'password',
    credentialId: 'uuid',
  };
  const transport = createTransport(async () => new Response(parts.join('')));
  const client = createAiEngineSiteClient(credentials, transport);
  return collectReply(client, { toolsEnabled: false, remoteId: 'chat' });
}

test('a turn is the same however its bytes are chunked', async () => {
  let chunkLengths = [Infinity];
  const transport = createTransport(async (input, init) => {
    const response = await fetch(input, init);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return new Response(createChunkedBody(bytes, chunkLengths), { status: response.status });
  });
  const client = await connectClient(fixture.site, transport);
  fixture.site.host.strayOutput = 'Notice: ünexpected ';
  const args = { post_title: '請求書 👩‍🍳' };

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 }),
      async (lengths) => {
        chunkLengths = lengths;
        fixture.site.model.queueReply(
          'Crème 🥐\r\ndata: x',
          callTool('wp_create_post', args),
          'שלום',
        );

        const reply = await collectReply(client, { decide: rejectCall });

        expect(reply).toMatchObject({
          text: 'Crème 🥐\r\ndata: x\n\nשלום',
          approvalRequests: [{ args }],
          failure: null,
        });
      },
    ),
    { seed: 403, numRuns: 25, examples: [[[1]]] },
  );
});

describe('frames', () => {
  test('keepalives, empty frames and unknown subtypes are skipped', async () => {
    const reply = await readBody(
      ': keepalive\n\ndata: \n\n',
      formatLiveFrame('Searching embeddings...', 'embeddings'),
      formatLiveFrame('Hi'),
      formatEndFrame('Hi'),
    );

    expect(reply.events).toEqual([{ type: 'textDelta', text: 'Hi' }]);
  });

  test('a PHP notice on the line of a frame does not hide it', async () => {
    const reply = await readBody(
      '<b>Notice</b>: x',
      formatLiveFrame('Hi'),
      'x',
      formatEndFrame(''),
    );

    expect(reply).toMatchObject({ text: 'Hi', failure: null });
  });

  test('the last frame needs no blank line', async () => {
    expect((await readBody(formatEndFrame('Hi').trimEnd())).text).toBe('Hi');
  });

  test('only statuses that mean something to a user are shown', async () => {
    const reply = await readBody(
      formatLiveFrame('Starting stream...', 'status'),
      formatLiveFrame('Searching the web...', 'status'),
      formatEndFrame(''),
    );

    expect(reply.events).toEqual([{ type: 'status', text: 'Searching the web' }]);
  });

  test.each([
    ['Thinking...', { type: 'status', text: 'Thinking' }],
    ['Rye needs more water.', { type: 'reasoningDelta', text: 'Rye needs more water.' }],
  ])('the thinking frame %j gives %j', async (data, expectedEvent) => {
    const reply = await readBody(formatLiveFrame(data, 'thinking'), formatEndFrame(''));

    expect(reply.events).toEqual([expectedEvent]);
  });

  test('a JSON body is read as the whole reply', async () => {
    expect((await readBody('{"success":true,"reply":"Hi"}')).text).toBe('Hi');
  });
});

describe('the final text', () => {
  test('adds the plugin’s length notice', async () => {
    const reply = await readBody(formatLiveFrame('Cut'), formatEndFrame('Cut\n\n*Too long.*'));

    expect(reply.text).toBe('Cut\n\n*Too long.*');
  });

  test('replaces deltas that a site filter rewrote', async () => {
    const reply = await readBody(formatLiveFrame('Darn it'), formatEndFrame('**** it'));

    expect(reply.text).toBe('**** it');
  });

  test('gives a generated image as an event, not as text', async () => {
    const url = `${SITE_URL}/wp-content/uploads/a.png`;

    const reply = await readBody(formatEndFrame(`Here.\n\n![Generated Image](${url})`));

    expect(reply.events).toEqual([
      { type: 'textDelta', text: 'Here.' },
      { type: 'image', url },
    ]);
  });

  test('keeps an image from another origin as text', async () => {
    const text = '![Generated Image](https://images.test/a.png?secret=1)';

    expect((await readBody(formatEndFrame(text))).events).toEqual([{ type: 'textDelta', text }]);
  });
});

describe('failures', () => {
  test('a stream without an end frame is a lost connection and keeps its text', async () => {
    const reply = await readBody(formatLiveFrame('Partial'));

    expect(reply).toMatchObject({ text: 'Partial', failure: { title: 'Connection lost' } });
  });

  test('a provider error is quoted', async () => {
    const reply = await readBody(formatFrame({ type: 'error', data: 'OpenAI: Overloaded' }));

    expect(reply.failure).toMatchObject({
      kind: 'model',
      detail: expect.stringContaining('OpenAI: Overloaded. Try again'),
    });
  });

  test('the usage limit is named', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.settings.isOverUsageLimit = true;

    expect((await collectReply(client)).failure?.title).toBe('The site’s usage limit is reached');
  });

  test('a removed model asks for another', async () => {
    const reply = await collectReply(await connectClient(fixture.site), { modelId: 'openai/old' });

    expect(reply.failure?.title).toBe('Model unavailable — pick another');
  });

  test('the Chatbots module is named', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.settings.hasChatbotsModule = false;

    expect((await collectReply(client)).failure?.title).toBe('Chatbots are turned off');
  });

  test('the plugin’s own 403 is not a rejected credential', async () => {
    const reply = await collectReply(await connectClient(fixture.site), { messages: [] });

    expect(reply.failure?.kind).toBe('refused');
  });
});
