import type { Upload } from '@/domain/attachment';
import type { SiteClient } from '@/site/site-client';
import {
  collectReply,
  connectClient,
  startSiteForEachTest,
} from '@dev/sites/ai-engine/test-harness';
import { callTool } from '@dev/sites/model/reply-step';
import { createMessage } from '@dev/testing/sites/record-reply';

const fixture = startSiteForEachTest();

function uploadPhoto(client: SiteClient): Promise<Upload> {
  return client.uploadPhoto({
    uri: 'file:///photo.jpg',
    mime: 'image/jpeg',
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
}

function listPhotoCounts(): number[] {
  return fixture.site.model.prompts.map((prompt) => prompt.photoCount);
}

describe('photos in a chat', () => {
  test('a regenerated question does not duplicate its photo', async () => {
    const client = await connectClient(fixture.site);
    const messages = [createMessage('user', 'This?', { uploads: [await uploadPhoto(client)] })];

    await collectReply(client, { messages, remoteId: 'chat' });
    await collectReply(client, { messages, remoteId: 'chat' });

    expect(listPhotoCounts()).toEqual([1, 1]);
  });

  test('a branch without the photo does not get it', async () => {
    const client = await connectClient(fixture.site);
    const messages = [createMessage('user', 'This?', { uploads: [await uploadPhoto(client)] })];

    await collectReply(client, { messages, remoteId: 'chat' });
    await collectReply(client, { remoteId: 'chat' });

    expect(listPhotoCounts()).toEqual([1, 0]);
  });

  test('a follow-up question gets the earlier photo', async () => {
    const client = await connectClient(fixture.site);
    const messages = [
      createMessage('user', '', { uploads: [await uploadPhoto(client)] }),
      createMessage('assistant', 'A loaf.'),
      createMessage('user', 'Which flour?'),
    ];

    await collectReply(client, { messages });

    expect(listPhotoCounts()).toEqual([1]);
  });

  test('a turn that resumes after an approval has the photo once', async () => {
    const client = await connectClient(fixture.site);
    const messages = [createMessage('user', 'Post it', { uploads: [await uploadPhoto(client)] })];
    fixture.site.model.queueReply(callTool('wp_create_post', { post_title: 'Loaf' }));

    await collectReply(client, { messages });

    expect(listPhotoCounts()).toEqual([1, 1]);
  });

  test('the remoteId is cleared, so that the next request takes a new chatId', async () => {
    const client = await connectClient(fixture.site);
    const messages = [createMessage('user', 'This?', { uploads: [await uploadPhoto(client)] })];

    const { events } = await collectReply(client, { messages, remoteId: 'chat' });

    expect(events).toContainEqual({ type: 'remoteIdChanged', remoteId: null });
  });
});

describe('filterAvailableUploads', () => {
  test('omits an upload that is about to expire', async () => {
    const client = await connectClient(fixture.site);
    const freshUpload = await uploadPhoto(client);
    fixture.site.settings.uploadLifetimeSeconds = 60;
    const expiringUpload = await uploadPhoto(client);

    expect(await client.filterAvailableUploads([freshUpload, expiringUpload])).toEqual([
      freshUpload,
    ]);
  });

  test('checks more uploads than one request takes', async () => {
    const client = await connectClient(fixture.site);
    const uploads = await Promise.all(Array.from({ length: 31 }, () => uploadPhoto(client)));

    expect(await client.filterAvailableUploads(uploads)).toEqual(uploads);
  });
});
