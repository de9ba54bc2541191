import { defineRoute } from '../../http/route.js';
import { orgParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { getRedPacket, listClaimablePackets } from './queries.js';
import {
  claimResultSchema,
  newRedPacketSchema,
  redPacketDetailSchema,
  redPacketPageSchema,
  redPacketParamsSchema,
} from './schemas.js';
import { claimRedPacket, createRedPacket } from './service.js';

export const redPacketRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/red-packets',
    operationId: 'listClaimablePackets',
    access: 'member',
    tags: ['red-packets'],
    params: orgParamsSchema,
    query: pageQuerySchema,
    response: { status: 200, schema: redPacketPageSchema },
    handler: (context, { query }) => listClaimablePackets(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/red-packets',
    operationId: 'createRedPacket',
    access: 'member',
    tags: ['red-packets', 'wallet'],
    params: orgParamsSchema,
    body: newRedPacketSchema,
    response: { status: 201, schema: redPacketDetailSchema },
    handler: (context, { body }) => createRedPacket(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/red-packets/{redPacketId}',
    operationId: 'getRedPacket',
    access: 'member',
    tags: ['red-packets'],
    params: redPacketParamsSchema,
    response: { status: 200, schema: redPacketDetailSchema },
    handler: (context, { params }) => getRedPacket(context, params.redPacketId),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/red-packets/{redPacketId}/claims',
    operationId: 'claimRedPacket',
    access: 'member',
    tags: ['red-packets', 'wallet'],
    params: redPacketParamsSchema,
    response: { status: 201, schema: claimResultSchema },
    handler: (context, { params }) => claimRedPacket(context, params.redPacketId),
  }),
];
