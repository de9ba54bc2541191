import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { sendMedia, sendThumbnail } from './downloads.js';
import { attachmentSchema, mediaParamsSchema, uploadFieldsSchema } from './schemas.js';
import { getReadableMedia } from './service.js';
import { uploadMedia } from './uploads.js';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/files',
    operationId: 'uploadFile',
    access: 'user',
    tags: [],
    rawBody: {
      contentType: 'multipart/form-data',
      schema: uploadFieldsSchema.extend({ file: z.file() }),
    },
    response: { status: 201, schema: attachmentSchema },
    managesTransaction: true,
    handler: (context, { request, response }) => uploadMedia(context, request, response),
  }),
  defineRoute({
    method: 'get',
    path: '/files/{mediaId}',
    operationId: 'downloadFile',
    access: 'user',
    tags: [],
    params: mediaParamsSchema,
    response: { status: 200, contentType: 'application/octet-stream' },
    handler: async (context, { params, response }) =>
      sendMedia(context, await getReadableMedia(context, params.mediaId), response),
  }),
  defineRoute({
    method: 'get',
    path: '/files/{mediaId}/thumbnail',
    operationId: 'downloadThumbnail',
    access: 'user',
    tags: [],
    params: mediaParamsSchema,
    response: { status: 200, contentType: 'image/webp' },
    handler: async (context, { params, response }) =>
      sendThumbnail(context, await getReadableMedia(context, params.mediaId), response),
  }),
];
