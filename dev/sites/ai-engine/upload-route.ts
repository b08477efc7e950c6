import { Router } from 'express';
import multer from 'multer';

import { requireAdministrator, sendPluginError } from './accounts';
import { getUnixTime, type PluginState } from './plugin-state';

export function createUploadRoute(state: PluginState): Router {
  const middleware = [multer().single('file'), requireAdministrator(state)];

  return Router().post('/mwai-ui/v1/files/upload', ...middleware, (request, response) => {
    const { file, body } = request;
    if (!body.purpose) return sendPluginError(response, 400, 'The upload has no purpose.');
    if (!file || !/\.(jpe?g|png)$/i.test(file.originalname)) {
      return sendPluginError(response, 400, 'The file name has no accepted extension.');
    }
    const upload = state.content.addMedia(file.buffer, file.mimetype);
    state.uploads.push({
      ...upload,
      expires: getUnixTime() + state.settings.uploadLifetimeSeconds,
    });
    response.json({ success: true, data: upload });
  });
}
