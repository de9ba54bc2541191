import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { nameSchema, orgParamsSchema } from '../../http/schemas.js';
import { lockOrgAsAdmin } from './orgLock.js';
import { orgChangesSchema, orgSchema } from './schemas.js';
import { getOrg } from './service.js';
import { deleteOrg, replaceInviteCode, updateOrg } from './settings.js';

export const orgSettingsRoutes = [
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}',
    operationId: 'updateOrg',
    access: 'admin',
    tags: ['orgs'],
    params: orgParamsSchema,
    body: orgChangesSchema,
    response: { status: 200, schema: orgSchema },
    handler: (context, { body }) => updateOrg(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/invite-code',
    operationId: 'replaceInviteCode',
    access: 'admin',
    tags: ['orgs'],
    params: orgParamsSchema,
    response: { status: 200, schema: orgSchema },
    async handler(context) {
      await replaceInviteCode(await lockOrgAsAdmin(context));
      return getOrg(context, context.orgId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}',
    operationId: 'deleteOrg',
    access: 'owner',
    tags: ['orgs'],
    params: orgParamsSchema,
    query: z.object({ name: nameSchema.meta({ description: 'The org’s name, as confirmation.' }) }),
    response: { status: 204 },
    handler: (context, { query }) => deleteOrg(context, query.name),
  }),
];
