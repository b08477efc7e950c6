import { z } from 'zod';

import type { Upload } from '@/domain/attachment';

import { sendUpload } from '../http/site-upload';
import type { PhotoUploadRequest } from '../site-client';
import { callRoute, parseRouteResponse } from './call-route';
import { createPhpRecordSchema } from './php-json';
import { buildRouteUrl, createAuthorization, type RestApi } from './rest-api';

const UPLOAD_ROUTE = 'mwai-ui/v1/files/upload';

/** `image-info` ignores further URLs. */
const MAX_URL_COUNT = 30;

/** A turn sends its photos again after each approval, so they must outlast the user's decisions. */
const MIN_REMAINING_SECONDS = 15 * 60;

const uploadSchema = z.object({ data: z.object({ id: z.string(), url: z.string() }) });

const imageInfoSchema = z.object({
  now: z.number(),
  images: createPhpRecordSchema(z.object({ status: z.string(), expires: z.number().nullish() })),
});

export async function uploadPhoto(api: RestApi, request: PhotoUploadRequest): Promise<Upload> {
  const response = await sendUpload(api.transport, {
    ...request,
    url: buildRouteUrl(api.credentials.apiUrl, UPLOAD_ROUTE),
    authorization: createAuthorization(api.credentials),
    fields: { purpose: 'analysis' },
  });
  return (await parseRouteResponse(api, UPLOAD_ROUTE, response, uploadSchema)).data;
}

/** The chat route ignores an expired upload without an error, so this check has to come first. */
export async function filterAvailableUploads(api: RestApi, uploads: Upload[]): Promise<Upload[]> {
  const availableUploads: Upload[] = [];
  for (let offset = 0; offset < uploads.length; offset += MAX_URL_COUNT) {
    const batch = uploads.slice(offset, offset + MAX_URL_COUNT);
    const { now, images } = await callRoute(
      api,
      { route: 'mwai/v1/workspace/image-info', body: { urls: batch.map(({ url }) => url) } },
      imageInfoSchema,
    );
    availableUploads.push(
      ...batch.filter(({ url }) => {
        const image = images[url];
        const remainingSeconds = (image?.expires ?? Infinity) - now;
        return image?.status === 'file' && remainingSeconds > MIN_REMAINING_SECONDS;
      }),
    );
  }
  return availableUploads;
}
