import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { readThumbnailDataUri, sendMedia, sendThumbnail } from './downloads.js';
import {
  attachmentSchema,
  mediaParamsSchema,
  orgMediaParamsSchema,
  textContentSchema,
  uploadFieldsSchema,
} from './schemas.js';
import { getOrgMedia, getReadableMedia } from './service.js';
import { readTextContent } from './textContent.js';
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
  // These two are under the org's path, so that the app drops them with that org's cached responses.
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/files/{mediaId}/text',
    operationId: 'getFileText',
    access: 'member',
    tags: ['fileContents'],
    params: orgMediaParamsSchema,
    response: { status: 200, schema: textContentSchema },
    handler: async (context, { params }) =>
      readTextContent(context.config, await getOrgMedia(context, params.mediaId)),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/files/{mediaId}/inline-image',
    operationId: 'getInlineImage',
    access: 'member',
    tags: ['fileContents'],
    params: orgMediaParamsSchema,
    response: { status: 200, schema: z.object({ dataUri: z.string() }) },
    handler: async (context, { params }) => ({
      dataUri: await readThumbnailDataUri(context, await getOrgMedia(context, params.mediaId)),
    }),
  }),
];
