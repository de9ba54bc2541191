import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  orgParamsSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { mediaUrlSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_POST_LENGTH = 2000;
const MAX_IMAGE_COUNT = 9;
const MAX_COMMENT_LENGTH = 500;

export const postParamsSchema = orgParamsSchema.extend({ postId: idSchema });
export const commentParamsSchema = postParamsSchema.extend({ commentId: idSchema });
export type CommentKey = Omit<z.output<typeof commentParamsSchema>, 'orgId'>;

const authoredTextSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  text: z.string(),
  createdAt: timestampSchema,
  canEdit: z.boolean(),
  canDelete: z.boolean(),
});

export const commentSchema = authoredTextSchema
  .extend({ postId: idSchema })
  .meta({ id: 'CircleComment' });
export type CircleComment = z.infer<typeof commentSchema>;

export const postSchema = authoredTextSchema
  .extend({
    orgId: idSchema,
    imageUrls: z.array(z.string()),
    likeIds: z.array(idSchema),
    commentCount: z.int(),
    recentComments: z.array(commentSchema).meta({ description: 'The last few, oldest first.' }),
    isReported: z.boolean().meta({ description: 'By the caller. For an admin, by anyone.' }),
  })
  .meta({ id: 'CirclePost' });
export type CirclePost = z.infer<typeof postSchema>;

export const postChangesSchema = z
  .object({
    text: createTextSchema(MAX_POST_LENGTH).trim(),
    imageUrls: z
      .array(mediaUrlSchema)
      .max(MAX_IMAGE_COUNT, `Expected at most ${MAX_IMAGE_COUNT} images`),
  })
  .partial();
export type PostChanges = z.output<typeof postChangesSchema>;

export const newPostSchema = postChangesSchema.extend({ id: idSchema.optional() });
export type NewPost = z.output<typeof newPostSchema>;

export const commentChangesSchema = z.object({
  text: createTextSchema(MAX_COMMENT_LENGTH).trim().min(1),
});
export const newCommentSchema = commentChangesSchema.extend({ id: idSchema.optional() });
export type NewComment = z.output<typeof newCommentSchema>;

export const likeStateSchema = z.object({ isLiked: z.boolean() });
