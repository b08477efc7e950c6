import type { Upload } from '@/domain/attachment';
import { writeTemporaryFile } from '@dev/testing/node-file-storage';
import { PROTOCOLS, setUpConnectedSite } from '@dev/testing/sites/contract-fixture';
import { catchFailure, createMessage } from '@dev/testing/sites/record-reply';

describe.each(PROTOCOLS)('SiteClient over %s', (protocol) => {
  const fixture = setUpConnectedSite(protocol);

  describe('connecting', () => {
    test('an administrator’s code gives the site’s name, user and versions', () => {
      expect(fixture.connection).toMatchObject({
        siteName: 'Harbor Bakery',
        pluginVersion: '4.0.3',
        cmsVersion: expect.stringMatching(/^6\./),
        credentials: { baseUrl: fixture.site.url, username: 'admin' },
      });
    });

    test('refuses an account that is not an administrator', async () => {
      const failure = await catchFailure(
        fixture.connectCode(fixture.site.failingCodes.nonAdministrator),
      );

      expect(failure?.title).toBe('Account is not an administrator');
    });

    test('refuses WordPress 5.9 and names both versions', async () => {
      const failure = await catchFailure(
        fixture.connectCode(fixture.site.failingCodes.oldWordPress),
      );

      expect(failure?.title).toBe('Plugin missing or older than required');
      expect(failure?.detail).toMatch(/5\.9.*6\.0/);
    });

    test('reports a site that does not answer as unreachable', async () => {
      fixture.site.faults.isUnreachable = true;

      const failure = await catchFailure(fixture.connectCode(fixture.site.code));

      expect(failure?.title).toBe('Site unreachable');
    });
  });

  describe('credentials', () => {
    test('a credential revoked on the site fails a request as credentialRejected', async () => {
      fixture.site.revokeCredentials();

      expect((await catchFailure(fixture.client.fetchCatalog()))?.kind).toBe('credentialRejected');
    });

    test('a credential revoked on the site fails a reply as credentialRejected', async () => {
      fixture.site.revokeCredentials();

      expect((await fixture.startReply().ending)?.kind).toBe('credentialRejected');
    });

    test('revokeCredential ends the client’s own access', async () => {
      await fixture.client.revokeCredential();

      expect((await catchFailure(fixture.client.fetchCatalog()))?.kind).toBe('credentialRejected');
    });
  });

  describe('fetchCatalog', () => {
    test('lists the models of every provider', async () => {
      const { models } = await fixture.client.fetchCatalog();

      expect(new Set(models.map(({ provider }) => provider))).toEqual(
        new Set(['Anthropic', 'Google', 'OpenAI']),
      );
    });

    test('tells reads from changes', async () => {
      const { tools } = await fixture.client.fetchCatalog();

      expect(tools.find(({ name }) => name === 'wp_get_post')?.mutating).toBe(false);
      expect(tools.find(({ name }) => name === 'wp_update_post')?.mutating).toBe(true);
    });
  });

  describe('fetchPost', () => {
    test('returns the stored fields', async () => {
      const { title, content, status } = fixture.site.content.findPost(214)!;

      expect(await fixture.client.fetchPost(214)).toMatchObject({
        id: 214,
        title,
        content,
        status,
      });
    });

    test('returns null for an unknown id', async () => {
      expect(await fixture.client.fetchPost(9999)).toBeNull();
    });

    test('gives another modifiedAt after an edit', async () => {
      const original = await fixture.client.fetchPost(214);

      fixture.site.content.updatePost(214, { title: 'Edited' });

      expect((await fixture.client.fetchPost(214))?.modifiedAt).not.toBe(original?.modifiedAt);
    });
  });

  describe('photos', () => {
    async function uploadPhoto(): Promise<Upload> {
      const uri = await writeTemporaryFile(new Uint8Array(2000));
      const { signal } = new AbortController();
      return fixture.client.uploadPhoto({ uri, mime: 'image/jpeg', signal, onProgress: jest.fn() });
    }

    test('an uploaded photo reaches the model with its question', async () => {
      const question = {
        ...createMessage('user', 'What is this?'),
        uploads: [await uploadPhoto()],
      };

      await fixture.startReply({ messages: [question] }).ending;

      expect(fixture.site.model.prompts.at(-1)?.photoCount).toBe(1);
    });

    test('a photo above the upload limit fails as tooLarge', async () => {
      fixture.site.faults.maxUploadByteCount = 1000;

      expect((await catchFailure(uploadPhoto()))?.kind).toBe('tooLarge');
    });

    test('filterAvailableUploads omits a photo that the site deleted', async () => {
      const deletedUpload = await uploadPhoto();
      fixture.site.content.media.clear();
      const keptUpload = await uploadPhoto();

      const uploads = await fixture.client.filterAvailableUploads([deletedUpload, keptUpload]);

      expect(uploads).toEqual([keptUpload]);
    });
  });

  describe('preferences', () => {
    test('saved preferences are fetched back', async () => {
      await fixture.client.savePreferences({ theme: 'light', accent: 'a3' });

      expect(await fixture.client.fetchPreferences()).toEqual({ theme: 'light', accent: 'a3' });
    });

    test('a save that the site fails rejects', async () => {
      fixture.site.faults.failsPreferenceWrites = true;

      const saving = fixture.client.savePreferences({ theme: 'light', accent: 'a3' });

      expect(await catchFailure(saving)).not.toBeNull();
    });
  });
});
