import { Router } from 'express';
import { z } from 'zod';

import { ACCENTS } from '@/domain/preferences';

import { requireAdministrator, sendWordPressError } from './accounts';
import { getUnixTime, type PluginState } from './plugin-state';
import { encodeAsPhp, listPluginTools } from './plugin-tools';

const ACCENT_KEYS = ['blue', 'brass', 'teal', 'rose', 'violet'];

/** `image-info` ignores further URLs. */
const MAX_URL_COUNT = 30;

export function createWorkspaceRoutes(state: PluginState): Router {
  const { content } = state;
  const router = Router();
  const guard = requireAdministrator(state);

  function getPreferences() {
    const { theme, accent = 'a1' } = content.preferences;
    const prefs = {
      theme: theme === 'light' ? 'light' : 'dark',
      accent: ACCENT_KEYS[ACCENTS.indexOf(accent)],
    };
    return { success: true, prefs };
  }

  router.get('/mwai/v1/workspace/bootstrap', guard, (_request, response) => {
    response.json(buildBootstrap(state));
  });

  router.get('/mwai/v1/workspace/prefs', guard, (_request, response) => {
    response.json(getPreferences());
  });

  router.post('/mwai/v1/workspace/prefs', guard, (request, response) => {
    if (state.faults.failsPreferenceWrites) {
      return sendWordPressError(response, 500, 'internal_server_error');
    }
    const { theme, accent } = z.record(z.string(), z.string()).parse(request.body);
    if (theme === 'light' || theme === 'dark') content.preferences.theme = theme;
    if (accent) content.preferences.accent = ACCENTS[ACCENT_KEYS.indexOf(accent)];
    response.json(getPreferences());
  });

  router.post('/mwai/v1/workspace/image-info', guard, (request, response) => {
    const { urls } = z.object({ urls: z.array(z.string()) }).parse(request.body);
    const entries = urls.slice(0, MAX_URL_COUNT).map((url) => {
      const upload = state.uploads.find((file) => file.url === url && content.media.has(file.id));
      return [url, upload ? { status: 'file', expires: upload.expires } : { status: 'unknown' }];
    });
    const images = Object.fromEntries(entries);
    response.type('json').send(encodeAsPhp({ success: true, now: getUnixTime(), images }));
  });

  return router;
}

export function getEnvironmentId(provider: string): string {
  return provider.toLowerCase();
}

/** Describes the Pro edition, so that the seed's extensions are listed. */
function buildBootstrap(state: PluginState): object {
  const { models, extensions } = state.content;
  const tools = listPluginTools(state);
  const listExtensions = (type: string) => extensions.filter((item) => item.type === type);

  return {
    success: true,
    plugin_version: '4.0.3',
    api_version: 1,
    envs: [...new Set(models.map(({ provider }) => provider))].map((provider) => ({
      id: getEnvironmentId(provider),
      name: provider,
      models: models
        .filter((model) => model.provider === provider)
        .map(({ id, name, supportsImages, supportsVision, supportsTools }) => ({
          model: id,
          name,
          tags: [...(supportsVision ? ['vision'] : []), ...(supportsTools ? ['functions'] : [])],
          image: supportsImages,
        })),
    })),
    features: { image: true, wp_tools: true, knowledge: true, mcp: true, functions: true },
    embeddings_envs: listExtensions('knowledgeBase').map(({ id, name }) => ({ id, name })),
    mcp_envs: listExtensions('mcpServer').map(({ id, name }) => ({ id, name })),
    functions: listExtensions('function').map(({ id, name, description }) => ({
      id,
      name,
      desc: description,
      type: 'code-engine',
    })),
    wp_tools: {
      enabled: state.settings.hasMcpModule,
      categories: [...new Set(tools.map(({ category }) => category))].map((category) => ({
        name: category,
        tools: tools.filter((tool) => tool.category === category).map(({ name }) => name),
      })),
    },
  };
}
