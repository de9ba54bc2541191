import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { attachmentReferenceSchema, attachmentSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const MAX_MESSAGE_LENGTH = 5000;
const MAX_MENTION_COUNT = 100;

const counterSchema = z.int32().min(0);
const counterQuerySchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);
const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);

const messageKindSchema = z
  .enum(['text', 'image', 'file', 'notice', 'note', 'red_packet'])
  .meta({ id: 'MessageKind' });

export const reactionTypeSchema = z
  .enum(['like', 'love', 'smile', 'sad', 'done', 'question'])
  .meta({ id: 'ReactionType' });

const noticeCardSchema = z
  .object({
    kind: z.literal('notice'),
    action: z.enum(['created', 'renamed', 'added', 'removed', 'left']),
    memberCount: z.int().meta({ description: 'Members affected. `mentions` has the first few.' }),
  })
  .meta({ id: 'NoticeCard' });
export type NoticeCard = z.infer<typeof noticeCardSchema>;

const messageCardSchema = z
  .union([
    noticeCardSchema,
    z.object({ kind: z.literal('note'), title: z.string() }),
    z.object({ kind: z.literal('red_packet'), redPacketId: idSchema }),
  ])
  .meta({ id: 'MessageCard' });
export type MessageCard = z.infer<typeof messageCardSchema>;

const quoteSchema = z
  .object({
    sequenceNumber: counterSchema,
    sender: userSummarySchema,
    kind: messageKindSchema,
    text: z.string(),
    attachment: attachmentSchema.nullable(),
    isRecalled: z.boolean(),
  })
  .meta({ id: 'Quote' });

const reactionSchema = z
  .object({ type: reactionTypeSchema, userIds: z.array(idSchema) })
  .meta({ id: 'Reaction' });

export const messageSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    conversationId: idSchema,
    senderId: idSchema,
    sender: userSummarySchema,
    clientId: z.string(),
    sequenceNumber: counterSchema,
    revision: counterSchema,
    kind: messageKindSchema,
    text: z.string(),
    attachment: attachmentSchema.nullable(),
    card: messageCardSchema.nullable(),
    quoteId: idSchema.nullable(),
    quote: quoteSchema.nullable(),
    mentions: z.array(userSummarySchema),
    reactions: z.array(reactionSchema),
    sentAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
    isRecalled: z.boolean(),
    status: z.enum(['pending', 'sent', 'failed']).meta({ description: 'The server sets `sent`.' }),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messageListQuerySchema = pageQuerySchema.extend({
  beforeSequenceNumber: counterQuerySchema.optional(),
  afterSequenceNumber: counterQuerySchema.optional().meta({ description: 'Lists oldest first.' }),
  afterRevision: counterQuerySchema.optional().meta({ description: 'Lists in revision order.' }),
});
export type MessageListQuery = z.output<typeof messageListQuerySchema>;

export const messagePageSchema = createPageSchema(messageSchema)
  .extend({ revision: counterSchema, lastSequenceNumber: counterSchema })
  .meta({ id: 'MessagePage', description: 'The two counters are read before the items.' });
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageChangesSchema = z.object({
  text: messageTextSchema.refine((text) => text.trim() !== '', 'Expected non-blank text'),
});

export const sendMessageRequestSchema = z
  .object({
    clientId: createTextSchema(100).min(1),
    conversationId: idSchema,
    text: messageTextSchema.default(''),
    attachment: attachmentReferenceSchema.nullish(),
    quoteId: idSchema.nullish(),
    mentionIds: z.array(idSchema).max(MAX_MENTION_COUNT).optional(),
  })
  .refine((request) => request.text.trim() !== '' || request.attachment, {
    path: ['text'],
    error: 'Expected non-blank text or an attachment',
  });
export type SendMessageRequest = z.output<typeof sendMessageRequestSchema>;

export const messageAcknowledgementSchema = z.object({
  id: idSchema,
  status: z.literal('sent'),
  message: messageSchema
    .optional()
    .meta({ description: 'Set for a repeated `clientId`, which causes no `message:new`.' }),
});
export type MessageAcknowledgement = z.infer<typeof messageAcknowledgementSchema>;

export const typingRequestSchema = z.object({ conversationId: idSchema });
export const typingEventSchema = typingRequestSchema.extend({ user: userSummarySchema });
export type TypingEvent = z.infer<typeof typingEventSchema>;

export const readMarkRequestSchema = z.object({
  conversationId: idSchema,
  sequenceNumber: counterSchema,
});
export type ReadMarkRequest = z.infer<typeof readMarkRequestSchema>;

export const readMarkSchema = readMarkRequestSchema.extend({ orgId: idSchema, userId: idSchema });
export type ReadMark = z.infer<typeof readMarkSchema>;
