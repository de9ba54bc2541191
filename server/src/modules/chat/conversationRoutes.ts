import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import {
  createPageSchema,
  idSchema,
  orgParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '../../http/schemas.js';
import { getConversation, listConversations } from './conversationQueries.js';
import {
  conversationChangesSchema,
  conversationParamsSchema,
  conversationSchema,
  memberIdsSchema,
  newConversationSchema,
  participantPageSchema,
} from './conversationSchemas.js';
import { createConversation, updateConversation } from './conversations.js';
import { addGroupMembers, removeGroupMember } from './groups.js';
import { listParticipants } from './participants.js';

export const conversationRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/conversations',
    operationId: 'listConversations',
    access: 'member',
    tags: ['conversations'],
    params: orgParamsSchema,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(conversationSchema) },
    handler: (context, { query }) => listConversations(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/conversations',
    operationId: 'createConversation',
    access: 'member',
    tags: ['conversations'],
    params: orgParamsSchema,
    body: newConversationSchema,
    response: { status: 201, schema: conversationSchema },
    handler: (context, { body }) => createConversation(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/conversations/{conversationId}',
    operationId: 'getConversation',
    access: 'member',
    tags: ['conversations'],
    params: conversationParamsSchema,
    response: { status: 200, schema: conversationSchema },
    handler: (context, { params }) => getConversation(context, params.conversationId),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/conversations/{conversationId}',
    operationId: 'updateConversation',
    access: 'member',
    tags: ['conversations'],
    params: conversationParamsSchema,
    body: conversationChangesSchema,
    response: { status: 200, schema: conversationSchema },
    handler: (context, { params, body }) =>
      updateConversation(context, params.conversationId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/conversations/{conversationId}/members',
    operationId: 'listParticipants',
    access: 'member',
    tags: ['conversations', 'members'],
    params: conversationParamsSchema,
    query: searchQuerySchema,
    response: { status: 200, schema: participantPageSchema },
    handler: (context, { params, query }) =>
      listParticipants(context, params.conversationId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/conversations/{conversationId}/members',
    operationId: 'addGroupMembers',
    access: 'member',
    tags: ['conversations'],
    params: conversationParamsSchema,
    body: z.object({ memberIds: memberIdsSchema }),
    response: { status: 204 },
    handler: (context, { params, body }) =>
      addGroupMembers(context, params.conversationId, body.memberIds),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/conversations/{conversationId}/members/{userId}',
    operationId: 'removeGroupMember',
    access: 'member',
    tags: ['conversations'],
    params: conversationParamsSchema.extend({ userId: idSchema }),
    response: { status: 204 },
    handler: (context, { params }) =>
      removeGroupMember(context, params.conversationId, params.userId),
  }),
];
