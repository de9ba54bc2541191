import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createPageSchema, pageQuerySchema, searchQuerySchema } from '../../http/schemas.js';
import {
  conversationParamsSchema,
  messageParamsSchema,
  participantPageSchema,
} from './conversationSchemas.js';
import { editMessage, recallMessage, setReaction } from './messageChanges.js';
import { getReadableMessage, listMessages } from './messageQueries.js';
import {
  messageChangesSchema,
  messageListQuerySchema,
  messagePageSchema,
  messageSchema,
  reactionTypeSchema,
} from './messageSchemas.js';
import { getOwnConversation, listParticipants } from './participants.js';
import { listSharedMedia } from './sharedMedia.js';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/conversations/{conversationId}/messages',
    operationId: 'listMessages',
    access: 'member',
    tags: ['messages'],
    params: conversationParamsSchema,
    query: messageListQuerySchema,
    response: { status: 200, schema: messagePageSchema },
    handler: (context, { params, query }) => listMessages(context, params.conversationId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/conversations/{conversationId}/shared-media',
    operationId: 'listSharedMedia',
    access: 'member',
    tags: ['messages'],
    params: conversationParamsSchema,
    query: pageQuerySchema.extend({ kind: z.enum(['image', 'file']).default('image') }),
    response: { status: 200, schema: createPageSchema(messageSchema) },
    handler: (context, { params, query }) => listSharedMedia(context, params.conversationId, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/conversations/{conversationId}/messages/{messageId}',
    operationId: 'editMessage',
    access: 'member',
    tags: ['messages'],
    params: messageParamsSchema,
    body: messageChangesSchema,
    response: { status: 200, schema: messageSchema },
    handler: (context, { params, body }) => editMessage(context, params, body.text),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/conversations/{conversationId}/messages/{messageId}/recall',
    operationId: 'recallMessage',
    access: 'member',
    tags: ['messages'],
    params: messageParamsSchema,
    response: { status: 200, schema: messageSchema },
    handler: (context, { params }) => recallMessage(context, params),
  }),
  defineRoute({
    method: 'put',
    path: '/orgs/{orgId}/conversations/{conversationId}/messages/{messageId}/reactions/{type}',
    operationId: 'setReaction',
    access: 'member',
    tags: ['messages'],
    params: messageParamsSchema.extend({ type: reactionTypeSchema }),
    body: z.object({ isSelected: z.boolean().default(true) }),
    response: { status: 200, schema: messageSchema },
    handler: (context, { params, body }) => setReaction(context, params, body.isSelected),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/conversations/{conversationId}/messages/{messageId}/readers',
    operationId: 'listMessageReaders',
    access: 'member',
    tags: ['read-marks'],
    params: messageParamsSchema,
    query: searchQuerySchema,
    response: { status: 200, schema: participantPageSchema },
    async handler(context, { params, query }) {
      const conversation = await getOwnConversation(context, params.conversationId);
      const message = await getReadableMessage(context, conversation, params.messageId);
      return listParticipants(context, conversation.id, query, message);
    },
  }),
];
