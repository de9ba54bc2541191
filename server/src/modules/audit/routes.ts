import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema } from '../../http/schemas.js';
import { auditEntrySchema, auditListQuerySchema } from './schemas.js';
import { listAuditEntries } from './service.js';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/audit-entries',
    operationId: 'listAuditEntries',
    access: 'admin',
    tags: ['audit-entries'],
    params: orgParamsSchema,
    query: auditListQuerySchema,
    response: { status: 200, schema: createPageSchema(auditEntrySchema) },
    handler: (context, { query }) => listAuditEntries(context, query),
  }),
];
