import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';

export const MAX_POST_LENGTH = 2000;

export const postParamsSchema = orgParamsSchema.extend({ communityPostId: idSchema });

export const communityPostSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    authorName: z.string(),
    text: z.string(),
    hidden: z.boolean(),
    awaitsReview: z.boolean().meta({ description: 'Implies `hidden`. Any update clears it.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CommunityPost' });
export type CommunityPost = z.infer<typeof communityPostSchema>;

export const newPostSchema = z.object({
  authorName: nameSchema,
  text: createTextSchema(MAX_POST_LENGTH).trim().min(1),
});
export type NewPost = z.output<typeof newPostSchema>;

export const postListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['all', 'unreviewed', 'visible', 'hidden']).default('all'),
});
export type PostListQuery = z.output<typeof postListQuerySchema>;

export const boardSummarySchema = z
  .object({
    lastReadAt: timestampSchema.nullable().meta({ description: 'The caller’s read mark.' }),
    newPostCount: z.int().meta({ description: 'Posts created after `lastReadAt`.' }),
    unreviewedPostCount: z.int(),
  })
  .meta({ id: 'CommunityBoard' });
export type BoardSummary = z.infer<typeof boardSummarySchema>;
