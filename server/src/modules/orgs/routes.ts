import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { languageSchema } from '../../language.js';
import { getLocaleOptions } from './localeOptions.js';
import { joinRequestSchema, localeOptionsSchema, newOrgSchema, orgSchema } from './schemas.js';
import { createOrg, getOrg, joinOrg, listOrgs } from './service.js';

export const orgRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs',
    operationId: 'listOrgs',
    access: 'user',
    tags: ['orgs', 'own-orgs'],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(orgSchema) },
    handler: (context, { query }) => listOrgs(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs',
    operationId: 'createOrg',
    access: 'user',
    tags: ['orgs'],
    body: newOrgSchema,
    response: { status: 201, schema: orgSchema },
    handler: (context, { body }) => createOrg(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/join',
    operationId: 'joinOrg',
    access: 'user',
    tags: ['orgs'],
    body: joinRequestSchema,
    response: { status: 200, schema: orgSchema },
    handler: (context, { body }) => joinOrg(context, body.inviteCode),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}',
    operationId: 'getOrg',
    access: 'member',
    tags: ['orgs'],
    params: orgParamsSchema,
    response: { status: 200, schema: orgSchema },
    handler: (context) => getOrg(context, context.orgId),
  }),
  defineRoute({
    method: 'get',
    path: '/locale-options',
    operationId: 'getLocaleOptions',
    access: 'public',
    tags: [],
    query: z.object({ language: languageSchema.default('en') }),
    response: { status: 200, schema: localeOptionsSchema },
    handler: (_context, { query }) => getLocaleOptions(query.language),
  }),
];
