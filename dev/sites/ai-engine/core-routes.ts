import { Router } from 'express';

import { authenticate, requireAdministrator, revokeDevice, sendWordPressError } from './accounts';
import type { PluginState } from './plugin-state';

/** The routes that WordPress has without the plugin. */
export function createCoreRoutes(state: PluginState): Router {
  const router = Router();

  router.get('/wp/v2/:collection/:id', requireAdministrator(state), (request, response) => {
    if (state.faults.failsPostReads) {
      return sendWordPressError(response, 500, 'internal_server_error');
    }
    const post = state.content.findPost(Number(request.params.id));
    if (!post || request.params.collection !== 'posts') {
      return sendWordPressError(response, 404, 'rest_post_invalid_id');
    }
    const presentText = (text: string) =>
      request.query.context === 'edit' ? { raw: text, rendered: text } : { rendered: text };
    response.json({
      id: post.id,
      title: presentText(post.title),
      content: presentText(post.content),
      excerpt: presentText(post.excerpt),
      slug: post.slug,
      status: post.status,
      link: post.url,
      modified_gmt: post.modifiedAt,
    });
  });

  router.delete('/wp/v2/users/me/application-passwords/:uuid', (request, response) => {
    if (!authenticate(state, request)) {
      return sendWordPressError(response, 401, 'rest_not_logged_in');
    }
    revokeDevice(state, request.params.uuid);
    response.json({ deleted: true });
  });

  return router;
}
