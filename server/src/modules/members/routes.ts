import { defineRoute } from '../../http/route.js';
import { orgParamsSchema } from '../../http/schemas.js';
import {
  memberListQuerySchema,
  memberPageSchema,
  memberParamsSchema,
  memberSchema,
} from './schemas.js';
import { getMember, listMembers } from './service.js';

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/members',
    operationId: 'listMembers',
    access: 'member',
    tags: ['members'],
    params: orgParamsSchema,
    query: memberListQuerySchema,
    response: { status: 200, schema: memberPageSchema },
    handler: (context, { query }) => listMembers(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/members/{userId}',
    operationId: 'getMember',
    access: 'member',
    tags: ['members'],
    params: memberParamsSchema,
    response: { status: 200, schema: memberSchema },
    handler: (context, { params }) => getMember(context, params.userId),
  }),
];
