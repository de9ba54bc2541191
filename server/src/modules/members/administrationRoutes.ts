import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idSchema, orgParamsSchema } from '../../http/schemas.js';
import {
  leaveOrg,
  reinstateMember,
  removeMember,
  transferOwnership,
  updateMember,
} from './administration.js';
import { holdingSchema, listHoldings } from './holdings.js';
import { memberChangesSchema, memberParamsSchema, memberSchema } from './schemas.js';
import { getMember } from './service.js';

export const memberAdministrationRoutes = [
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/members/{userId}',
    operationId: 'updateMember',
    access: 'admin',
    tags: ['members'],
    params: memberParamsSchema,
    body: memberChangesSchema,
    response: { status: 200, schema: memberSchema },
    handler: (context, { params, body }) => updateMember(context, params.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/members/{userId}',
    operationId: 'removeMember',
    access: 'admin',
    tags: ['members', 'orgs'],
    params: memberParamsSchema,
    query: z.object({
      successorId: idSchema.optional().meta({ description: 'Defaults to the owner.' }),
    }),
    response: { status: 204 },
    handler: (context, { params, query }) =>
      removeMember(context, params.userId, query.successorId),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/members/{userId}/holdings',
    operationId: 'listMemberHoldings',
    access: 'admin',
    tags: ['members'],
    params: memberParamsSchema,
    response: { status: 200, schema: z.object({ holdings: z.array(holdingSchema) }) },
    async handler(context, { params }) {
      const { userId } = await getMember(context, params.userId);
      return { holdings: await listHoldings(context, userId) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/members/{userId}/reinstatement',
    operationId: 'reinstateMember',
    access: 'admin',
    tags: ['members'],
    params: memberParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => reinstateMember(context, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/membership',
    operationId: 'leaveOrg',
    access: 'member',
    tags: ['orgs'],
    params: orgParamsSchema,
    response: { status: 204 },
    handler: (context) => leaveOrg(context),
  }),
  defineRoute({
    method: 'put',
    path: '/orgs/{orgId}/owner',
    operationId: 'transferOwnership',
    access: 'owner',
    tags: ['members', 'orgs'],
    params: orgParamsSchema,
    body: z.object({ userId: idSchema }),
    response: { status: 204 },
    handler: (context, { body }) => transferOwnership(context, body.userId),
  }),
];
