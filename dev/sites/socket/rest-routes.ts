import { type Request, type Response, Router } from 'express';
import multer from 'multer';

import { SITE_TOOLS, undoChange } from '../content/site-tools';
import type { SiteServer } from '../site-server';
import type { Accounts } from './accounts';
import { toOutcome } from './tool-outcome';

export function sendError(response: Response, status: number, code: string, message: string): void {
  response.status(status).json({ code, message });
}

function readToken(request: Request): string {
  return request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
}

export function createRestRoutes(
  { content, faults }: SiteServer['site'],
  accounts: Accounts,
  cmsVersion: string,
): Router {
  const router = Router();

  router.get('/', (_request, response) => response.json({ namespace: 'ai-chat/v1' }));

  router.use((request, response, next) => {
    const token = readToken(request);
    if (!token) sendError(response, 401, 'missing_authorization', 'No token was received.');
    else if (!accounts.findAccount(token))
      sendError(response, 401, 'unauthorized', 'The token is not valid.');
    else next();
  });

  router.get('/status', (request, response) => {
    const user = accounts.findAccount(readToken(request));
    response.json({ siteName: content.name, cmsVersion, pluginVersion: '4.0.3', user });
  });

  router.use((request, response, next) => {
    if (accounts.findAccount(readToken(request))?.role === 'administrator') next();
    else sendError(response, 403, 'forbidden', 'Only an administrator can do that.');
  });

  router.get('/models', (_request, response) => response.json(content.models));
  router.get('/tools', (_request, response) => response.json(SITE_TOOLS));
  router.get('/extensions', (_request, response) => response.json(content.extensions));

  router.get('/preferences', (_request, response) => response.json(content.preferences));
  router.put('/preferences', (request, response) => {
    if (faults.failsPreferenceWrites)
      return sendError(response, 500, 'database_error', 'The preferences weren’t saved.');
    response.json(Object.assign(content.preferences, request.body));
  });

  router.post('/media', multer().single('file'), ({ file }, response) => {
    if (!file || !['image/jpeg', 'image/png'].includes(file.mimetype)) {
      return sendError(response, 400, 'invalid_file', 'Only JPEG and PNG photos are accepted.');
    }
    response.status(201).json(content.addMedia(file.buffer, file.mimetype));
  });
  router.post('/media/lookup', (request, response) => {
    response.json({ ids: request.body.ids.filter((id: string) => content.media.has(id)) });
  });

  router.get('/posts/:id', (request, response) => {
    const post = content.findPost(Number(request.params.id));
    if (faults.failsPostReads)
      sendError(response, 500, 'database_error', 'The post couldn’t be read.');
    else if (post) response.json(post);
    else sendError(response, 404, 'post_not_found', 'There is no such post.');
  });

  router.get('/jobs/:jobId', (request, response) => {
    const change = content.changes.find(({ jobId }) => jobId === request.params.jobId);
    response.json({
      outcome: change ? toOutcome({ isError: false, result: change.result, change }) : null,
    });
  });
  router.post('/undo', (request, response) => {
    const refusal = undoChange(content, Number(request.body.undoRef));
    if (refusal) sendError(response, 409, 'undo_refused', refusal);
    else response.json({ success: true });
  });

  router.delete('/token', (request, response) => {
    accounts.revokeToken(readToken(request));
    response.json({ success: true });
  });

  return router;
}
