import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { messageSchema } from './messageSchemas.js';

export const MAX_GROUP_SIZE = 2000;

const conversationKindSchema = z.enum(['direct', 'group']);
export const memberIdsSchema = z.array(idSchema).min(1).max(MAX_GROUP_SIZE);

export const conversationSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    kind: conversationKindSchema,
    title: z.string().nullable(),
    memberIds: z.array(idSchema),
    peers: z.array(userSummarySchema).meta({ description: 'Up to 3 other participants.' }),
    managerId: idSchema.nullable(),
    lastMessage: messageSchema.nullable(),
    lastMessageAt: timestampSchema,
    lastText: z.string(),
    firstSequenceNumber: z.int().meta({ description: 'The first message the caller may read.' }),
    lastSequenceNumber: z.int(),
    lastReadSequenceNumber: z.int(),
    revision: z.int(),
    unreadCount: z.int(),
    unreadMentionCount: z.int(),
    isPinned: z.boolean(),
    isMuted: z.boolean(),
    canManage: z.boolean(),
    canSend: z.boolean(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const newConversationSchema = z.object({
  id: idSchema.optional().meta({ description: 'Ignored for a direct conversation.' }),
  kind: conversationKindSchema,
  memberIds: memberIdsSchema,
  title: nameSchema.optional(),
});
export type NewConversation = z.output<typeof newConversationSchema>;

export const conversationChangesSchema = z
  .object({ title: nameSchema, isPinned: z.boolean(), isMuted: z.boolean() })
  .partial();
export type ConversationChanges = z.output<typeof conversationChangesSchema>;

export const participantPageSchema = createPageSchema(userSummarySchema).extend({
  totalCount: z.int(),
});
export type ParticipantPage = z.infer<typeof participantPageSchema>;

export const conversationParamsSchema = orgParamsSchema.extend({ conversationId: idSchema });
export const messageParamsSchema = conversationParamsSchema.extend({ messageId: idSchema });
