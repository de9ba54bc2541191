import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { listChildItems } from './queries.js';
import {
  fileItemChangesSchema,
  fileItemDetailSchema,
  fileItemListQuerySchema,
  fileItemPageSchema,
  fileItemParamsSchema,
  fileItemSchema,
  newFileItemSchema,
  trashedFileItemSchema,
} from './schemas.js';
import { searchFileItems } from './search.js';
import { createFileItem, updateFileItem } from './service.js';
import { listTrashedItems, restoreFileItem, trashFileItem } from './trash.js';
import { getFileItemDetail } from './versionQueries.js';

export const fileItemRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/file-items',
    operationId: 'listFileItems',
    access: 'member',
    tags: ['fileItems'],
    params: orgParamsSchema,
    query: fileItemListQuerySchema,
    response: { status: 200, schema: fileItemPageSchema },
    async handler(context, { query }) {
      if (!query.searchText) return listChildItems(context, query);
      return { ...(await searchFileItems(context, query)), path: [] };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/file-items',
    operationId: 'createFileItem',
    access: 'member',
    tags: ['fileItems'],
    params: orgParamsSchema,
    body: newFileItemSchema,
    response: { status: 201, schema: fileItemSchema },
    handler: (context, { body }) => createFileItem(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/file-items/{fileItemId}',
    operationId: 'getFileItem',
    access: 'member',
    tags: ['fileItems'],
    params: fileItemParamsSchema,
    response: { status: 200, schema: fileItemDetailSchema },
    handler: (context, { params }) => getFileItemDetail(context, params.fileItemId),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/file-items/{fileItemId}',
    operationId: 'updateFileItem',
    access: 'member',
    tags: ['fileItems'],
    params: fileItemParamsSchema,
    body: fileItemChangesSchema,
    response: { status: 200, schema: fileItemSchema },
    handler: (context, { params, body }) => updateFileItem(context, params.fileItemId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/file-items/{fileItemId}',
    operationId: 'deleteFileItem',
    access: 'member',
    tags: ['fileItems'],
    params: fileItemParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => trashFileItem(context, params.fileItemId),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/trashed-file-items',
    operationId: 'listTrashedFileItems',
    access: 'member',
    tags: ['fileItems'],
    params: orgParamsSchema,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(trashedFileItemSchema) },
    handler: (context, { query }) => listTrashedItems(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/file-items/{fileItemId}/restoration',
    operationId: 'restoreFileItem',
    access: 'member',
    tags: ['fileItems'],
    params: fileItemParamsSchema,
    response: { status: 200, schema: fileItemSchema },
    handler: (context, { params }) => restoreFileItem(context, params.fileItemId),
  }),
];
