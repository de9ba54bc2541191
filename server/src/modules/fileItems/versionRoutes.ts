import { defineRoute } from '../../http/route.js';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.js';
import {
  fileItemDetailSchema,
  fileItemParamsSchema,
  fileSaveSchema,
  fileVersionDetailSchema,
  fileVersionParamsSchema,
  fileVersionSchema,
} from './schemas.js';
import { getFileVersionDetail, listFileVersions } from './versionQueries.js';
import { restoreFileVersion, saveFileText } from './versions.js';

export const fileVersionRoutes = [
  defineRoute({
    method: 'put',
    path: '/orgs/{orgId}/file-items/{fileItemId}/content',
    operationId: 'saveFileText',
    access: 'member',
    tags: ['fileItems'],
    params: fileItemParamsSchema,
    body: fileSaveSchema,
    response: { status: 200, schema: fileItemDetailSchema },
    handler: (context, { params, body }) => saveFileText(context, params.fileItemId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/file-items/{fileItemId}/versions',
    operationId: 'listFileVersions',
    access: 'member',
    tags: ['fileItems'],
    params: fileItemParamsSchema,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(fileVersionSchema) },
    handler: (context, { params, query }) => listFileVersions(context, params.fileItemId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/file-items/{fileItemId}/versions/{version}',
    operationId: 'getFileVersion',
    access: 'member',
    tags: ['fileItems'],
    params: fileVersionParamsSchema,
    response: { status: 200, schema: fileVersionDetailSchema },
    handler: (context, { params }) =>
      getFileVersionDetail(context, params.fileItemId, params.version),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/file-items/{fileItemId}/versions/{version}/restoration',
    operationId: 'restoreFileVersion',
    access: 'member',
    tags: ['fileItems'],
    params: fileVersionParamsSchema,
    response: { status: 200, schema: fileItemDetailSchema },
    handler: (context, { params }) =>
      restoreFileVersion(context, params.fileItemId, params.version),
  }),
];
