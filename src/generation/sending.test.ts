import { switchSibling } from '@/db/branch';
import { branchConversation, findConversation } from '@/db/conversations';
import { listDraftAttachments } from '@/db/draft-attachments';
import { readDraftText, saveDraftText } from '@/db/drafts';
import { readCatalog, saveCatalog } from '@/db/site-catalog';
import { MAX_PROMPT_MESSAGE_COUNT } from '@/domain/prompt';
import { launchManualApp, type ManualApp, TEXT_MODEL } from '@dev/testing/generation/manual-app';
import {
  CHAT_ID,
  listTexts,
  seedTurn,
  seedTurns,
  SITE_ID,
} from '@dev/testing/generation/seed-data';

let app: ManualApp;

beforeEach(async () => {
  app = await launchManualApp();
});

describe('sendMessage', () => {
  test('resolves with the question and a pending reply stored', async () => {
    await app.sendText('  Hello\n');

    expect(await app.readBranch()).toMatchObject([
      { role: 'user', text: 'Hello', state: 'done' },
      { role: 'assistant', text: '', state: 'pending' },
    ]);
  });

  test('takes the title from the first message only', async () => {
    await seedTurn(app.database, 'Plan my week');

    await app.sendText('And the weekend');

    expect((await findConversation(app.database, CHAT_ID))?.title).toBe('Plan my week');
  });

  test('sends the visible path, ending in the question', async () => {
    await seedTurn(app.database, 'First');

    await app.sendText('Second');

    const { request } = await app.site.takeReply();
    expect(listTexts(request.messages)).toEqual(['First', 'Re: First', 'Second']);
  });

  test('sends a bounded path from a long history, and says so', async () => {
    await seedTurns(app.database, MAX_PROMPT_MESSAGE_COUNT);
    await app.sendText('Latest');

    const reply = await app.answerWith('Answer');

    expect(app.site.replies[0]?.request.messages).toHaveLength(MAX_PROMPT_MESSAGE_COUNT - 1);
    expect(reply.notices).toEqual(['historyTrimmed']);
  });

  test('records the model of each message, and remembers the last', async () => {
    await seedTurn(app.database, 'First');

    await app.sendText('Second', TEXT_MODEL);

    const modelNames = (await app.readBranch()).map(({ modelName }) => modelName);
    expect(modelNames).toEqual(['Capable', 'Capable', 'Text', 'Text']);
    expect(await findConversation(app.database, CHAT_ID)).toMatchObject(TEXT_MODEL);
  });

  test('deletes the draft of a new chat with its photo references', async () => {
    const photo = await app.addPhoto();
    await saveDraftText(app.database, SITE_ID, 'Hello');

    await app.sendText('Hello', { attachmentIds: [photo.id] });

    expect(await readDraftText(app.database, SITE_ID)).toBe('');
    expect(await listDraftAttachments(app.database, SITE_ID)).toEqual([]);
  });

  test('in an existing chat deletes its own draft, not that of a new chat', async () => {
    await seedTurn(app.database, 'First');
    await saveDraftText(app.database, CHAT_ID, 'Second');
    await saveDraftText(app.database, SITE_ID, 'Unsent');

    await app.sendText('Second');

    expect(await readDraftText(app.database, CHAT_ID)).toBe('');
    expect(await readDraftText(app.database, SITE_ID)).toBe('Unsent');
  });

  test('rejects a message over the limit and keeps the draft', async () => {
    const text = 'x'.repeat(32_001);
    await saveDraftText(app.database, SITE_ID, text);

    await expect(app.sendText(text)).rejects.toThrow('Message too long');

    expect(await readDraftText(app.database, SITE_ID)).toBe(text);
    expect(await findConversation(app.database, CHAT_ID)).toBeNull();
  });

  test('files a new chat without a folder when its folder was deleted', async () => {
    await app.sendText('Hello', { folderId: 'deleted' });

    expect((await findConversation(app.database, CHAT_ID))?.folderId).toBeNull();
  });

  test('stores one turn for a double tap', async () => {
    await Promise.all([app.sendText('Hello'), app.sendText('Hello')]);
    await app.sendText('Hello');

    expect(await app.readBranch()).toHaveLength(2);
  });

  test('accepts the same text again once its reply has ended', async () => {
    await app.sendText('Continue');
    await app.answerWith('More');

    await app.sendText('Continue');

    expect(await app.readBranch()).toHaveLength(4);
  });

  test('rejects another message while a reply runs', async () => {
    await app.sendText('First');

    await expect(app.sendText('Second')).rejects.toThrow('A reply is still being written');
  });
});

describe('editMessage', () => {
  test('answers a new sibling of the question', async () => {
    const [, second] = await seedTurns(app.database, 3);

    await app.generation.editMessage(second!.questionId, { text: 'Edited', attachmentIds: [] });

    const { request } = await app.site.takeReply();
    expect(listTexts(request.messages)).toEqual(['Q0', 'Re: Q0', 'Edited']);
    expect((await app.readBranch())[2]).toMatchObject({ siblingIndex: 1, siblingCount: 2 });
  });

  test('rejects when the conversation has been deleted', async () => {
    const { questionId } = await seedTurn(app.database, 'Hello');
    await app.generation.deleteConversation(CHAT_ID);

    const edit = app.generation.editMessage(questionId, { text: 'Edited', attachmentIds: [] });

    await expect(edit).rejects.toThrow('This chat was deleted');
  });
});

describe('regenerateReply', () => {
  test('adds a sibling of the reply', async () => {
    const { replyId } = await seedTurn(app.database, 'Hello');

    await app.generation.regenerateReply(replyId);

    expect(await app.answerWith('Again')).toMatchObject({ siblingIndex: 1, siblingCount: 2 });
  });

  test('with a model makes it the model of the conversation', async () => {
    const { replyId } = await seedTurn(app.database, 'Hello');

    await app.generation.regenerateReply(replyId, TEXT_MODEL);

    expect((await app.site.takeReply()).request.modelId).toBe(TEXT_MODEL.modelRef.id);
    expect(await findConversation(app.database, CHAT_ID)).toMatchObject(TEXT_MODEL);
  });

  test('answers the question that ends a branched conversation', async () => {
    const { questionId } = await seedTurn(app.database, 'Hello');
    const branchId = await branchConversation(app.database, questionId, app.services.createId);

    await app.generation.regenerateReply((await app.readLeaf(branchId)).id);

    await app.answerWith('Hi');
    expect(listTexts(await app.readBranch(branchId))).toEqual(['Hello', 'Hi']);
  });

  test('ignores a second tap, even after the first reply has ended', async () => {
    const { replyId } = await seedTurn(app.database, 'Hello');
    await app.generation.regenerateReply(replyId);
    await app.answerWith('Again');

    await app.generation.regenerateReply(replyId);

    expect((await app.readLeaf()).siblingCount).toBe(2);
  });

  test('continues out of sight after a sibling switch', async () => {
    const { replyId } = await seedTurn(app.database, 'Hello');
    await app.generation.regenerateReply(replyId);
    await switchSibling(app.database, (await app.readLeaf()).id, -1);

    const visibleLeaf = await app.answerWith('Again');

    expect(visibleLeaf.id).toBe(replyId);
    await switchSibling(app.database, replyId, 1);
    expect(await app.readLeaf()).toMatchObject({ text: 'Again', state: 'done' });
  });
});

describe('the request', () => {
  test('has tools only when the model supports them', async () => {
    await app.sendText('A', { toolsEnabled: true });
    await app.sendText('B', { toolsEnabled: true, conversationId: 'other', ...TEXT_MODEL });

    const replies = [await app.site.takeReply(), await app.site.takeReply()];

    expect(replies.map(({ request }) => request.toolsEnabled)).toEqual([true, false]);
  });

  test('has no tools while the chat shows them as unavailable', async () => {
    const catalog = await readCatalog(app.database, SITE_ID);
    await saveCatalog(app.database, SITE_ID, { ...catalog, tools: [], pluginVersion: '4.0.0' });

    await app.sendText('A', { toolsEnabled: true });

    expect((await app.site.takeReply()).request.toolsEnabled).toBe(false);
  });

  test('drops an extension that the site no longer has, and says so', async () => {
    await app.sendText('Hello', { extensionIds: ['removed', 'recipes'] });

    const reply = await app.answerWith('Hi');

    expect(app.site.replies[0]?.request.extensionIds).toEqual(['recipes']);
    expect(reply.notices).toEqual(['extensionsDropped']);
    expect((await findConversation(app.database, CHAT_ID))?.extensionIds).toEqual(['recipes']);
  });

  test('carries the remote id that the previous reply reported', async () => {
    await app.sendText('First');
    const first = await app.site.takeReply();
    first.onEvent({ type: 'remoteIdChanged', remoteId: 'remote' });
    await app.generation.stopReply(CHAT_ID);

    await app.sendText('Second');

    expect((await app.site.takeReply()).request.remoteId).toBe('remote');
  });
});
