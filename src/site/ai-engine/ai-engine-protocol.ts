import type { AiEngineConnectionCode } from '@/domain/connection-code';
import { FailureError, toFailure } from '@/domain/failure';

import { assertSupportedCmsVersion } from '../http/cms-version';
import type { SiteClient, SiteConnection, SiteCredentials, SiteTransport } from '../site-client';
import { fetchBootstrap } from './bootstrap';
import { fetchCatalog } from './catalog';
import { findToolOutcome, undoChange } from './change-journal';
import { detectCmsVersion } from './detect-cms-version';
import { pairDevice } from './pair-device';
import { fetchPost } from './posts';
import type { RestApi } from './rest-api';
import { revokeCredential } from './revoke-credential';
import { streamReply } from './stream-reply';
import { filterAvailableUploads, uploadPhoto } from './uploads';
import { fetchPreferences, savePreferences } from './workspace-preferences';

const UNUSED_PASSWORD_NOTE =
  'This attempt left an unused password named Quoin, which you can revoke under Users → Profile in WordPress.';

/** Pairs with a site that runs the stock AI Engine plugin, then checks the account and version. */
export async function connectAiEngineSite(
  code: AiEngineConnectionCode,
  transport: SiteTransport,
): Promise<SiteConnection> {
  const pairing = await pairDevice(code, transport);
  const api: RestApi = { credentials: pairing.credentials, transport };
  try {
    const bootstrap = await fetchBootstrap(api);
    const cmsVersion = await detectCmsVersion(api);
    assertSupportedCmsVersion(cmsVersion);
    return { ...pairing, pluginVersion: bootstrap.plugin_version, cmsVersion };
  } catch (error) {
    await revokeCredential(api).catch(() => {
      const failure = toFailure(error);
      const detail = `${failure.detail} ${UNUSED_PASSWORD_NOTE}`;
      throw new FailureError({ ...failure, detail }, { cause: error });
    });
    throw error;
  }
}

export function createAiEngineSiteClient(
  credentials: SiteCredentials,
  transport: SiteTransport,
): SiteClient {
  const api: RestApi = { credentials, transport };
  return {
    fetchCatalog: () => fetchCatalog(api),
    streamReply: (request, listener) => streamReply(api, request, listener),
    uploadPhoto: (request) => uploadPhoto(api, request),
    filterAvailableUploads: (uploads) => filterAvailableUploads(api, uploads),
    fetchPost: (postId) => fetchPost(api, postId),
    findToolOutcome: (jobId) => findToolOutcome(api, jobId),
    undoChange: (undoRef) => undoChange(api, undoRef),
    fetchPreferences: () => fetchPreferences(api),
    savePreferences: (preferences) => savePreferences(api, preferences),
    revokeCredential: () => revokeCredential(api),
  };
}
