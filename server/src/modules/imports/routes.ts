import { runIdempotentWrite } from '../../http/idempotency.js';
import { defineRoute } from '../../http/route.js';
import { orgParamsSchema } from '../../http/schemas.js';
import {
  importCountsSchema,
  importLayoutSchema,
  importPreviewSchema,
  importRequestSchema,
  importSourceSchema,
  previewQuerySchema,
} from './schemas.js';
import { applyImport, getImportLayout, loadUnambiguousTable, previewImport } from './service.js';

/** The importer of the requested `kind` checks the caller's access to it. */
export const importRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/imports/layout',
    operationId: 'getImportLayout',
    access: 'member',
    tags: ['imports'],
    params: orgParamsSchema,
    query: importSourceSchema,
    response: { status: 200, schema: importLayoutSchema },
    handler: (context, { query }) => getImportLayout(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/imports/preview',
    operationId: 'previewImport',
    access: 'member',
    tags: ['imports'],
    params: orgParamsSchema,
    query: previewQuerySchema,
    response: { status: 200, schema: importPreviewSchema },
    handler: (context, { query }) => previewImport(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/imports',
    operationId: 'applyImport',
    access: 'member',
    tags: ['members', 'salary-slips', 'wallet', 'customers'],
    params: orgParamsSchema,
    body: importRequestSchema,
    response: { status: 200, schema: importCountsSchema },
    managesTransaction: true,
    async handler(context, { body, request }) {
      const table = await loadUnambiguousTable(context, body);
      return runIdempotentWrite(context, request, (transactionContext) =>
        applyImport(transactionContext, table, body),
      );
    },
  }),
];
