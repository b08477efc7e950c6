import { listTexts, LOCAL_MODEL, SERVER_MODEL, SITE_ID } from '@dev/testing/generation/seed-data';

import type { Attachment } from './attachment';
import type { BranchMessage } from './message';
import { buildPrompt, type Prompt, type PromptModel } from './prompt';
import { DEVICE_SCOPE } from './scope';

const VISION_MODEL: PromptModel = { modelRef: SERVER_MODEL.modelRef, supportsVision: true };

function createQuestion(text: string, fields: Partial<BranchMessage> = {}): BranchMessage {
  return {
    ...SERVER_MODEL,
    id: text,
    conversationId: 'chat',
    parentId: null,
    role: 'user',
    text,
    reasoning: '',
    state: 'done',
    failure: null,
    notices: [],
    isLocalOnly: false,
    isImageRequest: false,
    createdAt: new Date(0),
    attachments: [],
    toolCalls: [],
    siblingIndex: 0,
    siblingCount: 1,
    ...fields,
  };
}

function createReply(text: string, fields: Partial<BranchMessage> = {}): BranchMessage {
  return createQuestion(text, { role: 'assistant', ...fields });
}

function createPhotos(...ids: string[]): Attachment[] {
  const file = { mime: 'image/png', width: 1, height: 1 } as const;
  return ids.map((id) => ({ ...file, id, localPath: id, uploadId: null, uploadedUrl: null }));
}

function buildSitePrompt(path: BranchMessage[], model = VISION_MODEL): Prompt {
  return buildPrompt({ scope: SITE_ID, path, hasEarlierMessages: false }, model);
}

const MIXED_PATH = [
  createQuestion('Secret', { isLocalOnly: true }),
  createReply('Noted', { isLocalOnly: true }),
  createQuestion('Public'),
];

test('a server model never reads a local-only message', () => {
  const { messages, notices } = buildSitePrompt(MIXED_PATH);

  expect(listTexts(messages)).toEqual(['Public']);
  expect(notices).toEqual(['localTurnsOmitted']);
});

test('an on-device model reads the whole path', () => {
  const prompt = buildSitePrompt(MIXED_PATH, { ...VISION_MODEL, modelRef: LOCAL_MODEL.modelRef });

  expect(prompt).toEqual({ messages: MIXED_PATH, notices: [] });
});

test('no server prompt is built for a local-only question', () => {
  expect(() => buildSitePrompt(MIXED_PATH.slice(0, 1))).toThrow('stays on this device');
});

test('no server prompt is built in the device scope', () => {
  const source = { scope: DEVICE_SCOPE, path: [createQuestion('Hi')], hasEarlierMessages: false };

  expect(() => buildPrompt(source, VISION_MODEL)).toThrow('stays on this device');
});

test('a reply without content is omitted', () => {
  const path = [createQuestion('A'), createReply('', { state: 'stopped' }), createQuestion('B')];

  expect(listTexts(buildSitePrompt(path).messages)).toEqual(['A', 'B']);
});

test('the oldest turns are omitted above the text limit', () => {
  const longText = 'x'.repeat(150_000);
  const path = ['A', 'B'].flatMap((text) => [createQuestion(text), createReply(longText)]);

  const { messages, notices } = buildSitePrompt([...path, createQuestion('C')]);

  expect(listTexts(messages)).toEqual(['B', longText, 'C']);
  expect(notices).toEqual(['historyTrimmed']);
});

test('only the newest eight photos are kept', () => {
  const path = ['a', 'b', 'c'].map((id) =>
    createQuestion(id, { attachments: createPhotos(`${id}1`, `${id}2`, `${id}3`) }),
  );

  const { messages, notices } = buildSitePrompt(path);

  const ids = messages.flatMap(({ attachments }) => attachments.map(({ id }) => id));
  expect(ids).toEqual(['a2', 'a3', 'b1', 'b2', 'b3', 'c1', 'c2', 'c3']);
  expect(notices).toEqual(['historyTrimmed']);
});

test('a model without vision gets no photos', () => {
  const path = [createQuestion('Look', { attachments: createPhotos('a') })];

  expect(buildSitePrompt(path, { ...VISION_MODEL, supportsVision: false })).toMatchObject({
    messages: [{ text: 'Look', attachments: [] }],
    notices: ['photosOmitted'],
  });
});

test('a generated image is mentioned in text instead of being sent', () => {
  const reply = createReply('', { attachments: createPhotos('image') });

  const { messages } = buildSitePrompt([createQuestion('Draw'), reply, createQuestion('Thanks')]);

  expect(messages[1]).toMatchObject({ text: '[Generated image]', attachments: [] });
});
