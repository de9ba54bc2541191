import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  orgParamsSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { amountSchema, memoSchema } from '../wallet/schemas.js';

const MAX_SHARE_COUNT = 100;

const modeSchema = z.enum(['random', 'even']).meta({ id: 'RedPacketMode' });

const redPacketSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    conversationId: idSchema,
    conversationTitle: z.string().nullable(),
    senderId: idSchema,
    sender: userSummarySchema,
    totalCents: amountSchema,
    count: z.int(),
    claimedCount: z.int(),
    mode: modeSchema,
    greeting: z.string(),
    status: z
      .enum(['claimable', 'claimed', 'exhausted', 'expired'])
      .meta({ description: 'For the caller: `claimed` means that they have a share.' }),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'RedPacket' });
export type RedPacket = z.infer<typeof redPacketSchema>;

export const redPacketPageSchema = createPageSchema(redPacketSchema).extend({
  totalCount: z.int(),
});
export type RedPacketPage = z.infer<typeof redPacketPageSchema>;

const claimSchema = z
  .object({
    user: userSummarySchema,
    amountCents: amountSchema,
    at: timestampSchema,
    isLargest: z.boolean().meta({ description: 'Among the claims so far, unless all are equal.' }),
  })
  .meta({ id: 'RedPacketClaim' });

export const redPacketDetailSchema = redPacketSchema
  .extend({ claims: z.array(claimSchema), refundedCents: z.int() })
  .meta({ id: 'RedPacketDetail' });
export type RedPacketDetail = z.infer<typeof redPacketDetailSchema>;

export const newRedPacketSchema = z.object({
  id: idSchema.optional(),
  conversationId: idSchema,
  totalCents: amountSchema,
  count: z.int().min(1).max(MAX_SHARE_COUNT),
  mode: modeSchema,
  greeting: memoSchema,
});
export type NewRedPacket = z.output<typeof newRedPacketSchema>;

export const claimResultSchema = z.object({ amountCents: amountSchema });
export type ClaimResult = z.infer<typeof claimResultSchema>;

export const redPacketParamsSchema = orgParamsSchema.extend({ redPacketId: idSchema });
