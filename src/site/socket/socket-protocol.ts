import { compare, validate } from 'compare-versions';

import type { SocketConnectionCode } from '@/domain/connection-code';
import { type Failure, FailureError, isFailureKind } from '@/domain/failure';

import { resolveCanonicalUrl } from '../http/canonical-url';
import { assertSupportedCmsVersion } from '../http/cms-version';
import { createNotAdministratorError, createPluginError } from '../http/site-failures';
import { sendUpload } from '../http/site-upload';
import type { SiteClient, SiteConnection, SiteCredentials, SiteTransport } from '../site-client';
import { API_PATH, createSocketApi, parseApiResponse } from './socket-api';
import { createResponseError, readErrorBody } from './socket-failures';
import { streamSocketReply } from './socket-reply';
import * as schemas from './socket-schemas';

const MIN_PLUGIN_VERSION = '4.0.0';

/** Longer than a slow provider takes to generate an image. */
const REPLY_TIMEOUT_MS = 90_000;

const CODE_REJECTED_FAILURE: Failure = {
  kind: 'credentialRejected',
  title: 'This code no longer works',
  detail: 'It was revoked or has expired. Create a new code in WordPress and scan that one.',
};

/** Runs every connection check. It stores nothing, on the site or on the device. */
export async function connectSocketSite(
  code: SocketConnectionCode,
  transport: SiteTransport,
): Promise<SiteConnection> {
  const { baseUrl } = await resolveCanonicalUrl(transport, code.url, API_PATH);
  const access = { baseUrl, apiUrl: baseUrl + API_PATH, token: code.token };

  const response = await createSocketApi(access, transport).sendRequest('/status');
  if (
    response.status >= 400 &&
    isFailureKind(createResponseError(response), 'credentialRejected')
  ) {
    throw response.status === 403
      ? createNotAdministratorError()
      : new FailureError(CODE_REJECTED_FAILURE);
  }
  const { siteName, cmsVersion, pluginVersion, user } = parseApiResponse(
    response,
    schemas.statusSchema,
  );

  assertSupportedCmsVersion(cmsVersion);
  if (!validate(pluginVersion) || compare(pluginVersion, MIN_PLUGIN_VERSION, '<')) {
    throw createPluginError(
      `This site has AI Engine ${pluginVersion}, and Quoin needs ${MIN_PLUGIN_VERSION} or later. Update the plugin, then scan again.`,
    );
  }
  if (user.role !== 'administrator') throw createNotAdministratorError(user.name);

  return {
    siteName: siteName.trim() || new URL(baseUrl).host,
    cmsVersion,
    pluginVersion,
    credentials: { ...access, username: user.name, credentialId: null },
  };
}

export function createSocketSiteClient(
  credentials: SiteCredentials,
  transport: SiteTransport,
  replyTimeoutMs = REPLY_TIMEOUT_MS,
): SiteClient {
  const api = createSocketApi(credentials, transport);

  return {
    async fetchCatalog() {
      const [{ pluginVersion }, models, tools, extensions] = await Promise.all([
        api.requestJson('/status', schemas.statusSchema),
        api.requestJson('/models', schemas.modelListSchema),
        api.requestJson('/tools', schemas.toolListSchema),
        api.requestJson('/extensions', schemas.extensionListSchema),
      ]);
      return { pluginVersion, models, tools, extensions };
    },

    async streamReply(request, listener) {
      const { signal } = listener;
      try {
        // A WebSocket cannot be told to refuse redirects, and hides the HTTP status of a refusal.
        // This request also detects a moved site before the token is sent over one.
        const tools = await api.requestJson('/tools', schemas.toolListSchema, { signal });
        if (signal.aborted) return;
        await streamSocketReply(credentials, request, listener, {
          timeoutMs: replyTimeoutMs,
          tools,
        });
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    },

    async uploadPhoto(request) {
      const target = { url: `${credentials.apiUrl}/media`, authorization: api.authorization };
      const response = await sendUpload(transport, { ...request, ...target });
      return parseApiResponse(response, schemas.uploadSchema);
    },

    async filterAvailableUploads(uploads) {
      if (uploads.length === 0) return [];
      const { ids } = await api.requestJson('/media/lookup', schemas.mediaListSchema, {
        method: 'POST',
        body: { ids: uploads.map((upload) => upload.id) },
      });
      return uploads.filter((upload) => ids.includes(upload.id));
    },

    async fetchPost(postId) {
      const response = await api.sendRequest(`/posts/${postId}`);
      if (readErrorBody(response)?.code === 'post_not_found') return null;
      return parseApiResponse(response, schemas.postSchema);
    },

    async findToolOutcome(jobId) {
      const job = await api.requestJson(`/jobs/${encodeURIComponent(jobId)}`, schemas.jobSchema);
      return job.outcome;
    },

    async undoChange(undoRef) {
      await api.requestJson('/undo', schemas.successSchema, { method: 'POST', body: { undoRef } });
    },

    fetchPreferences: () => api.requestJson('/preferences', schemas.preferencesSchema),

    savePreferences: ({ theme, accent }) =>
      api.requestJson('/preferences', schemas.preferencesSchema, {
        method: 'PUT',
        body: { theme, accent },
      }),

    async revokeCredential() {
      await api.requestJson('/token', schemas.successSchema, { method: 'DELETE' });
    },
  };
}
