import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { mediaUrlSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_ARTICLE_LENGTH = 100_000;

export const articleParamsSchema = orgParamsSchema.extend({ articleId: idSchema });

export const articleSummarySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    title: z.string(),
    excerpt: z.string(),
    coverUrl: z.string().nullable(),
    authorId: idSchema,
    author: userSummarySchema,
    publishedAt: timestampSchema.nullable().meta({ description: 'Null for a draft.' }),
    isPinned: z.boolean(),
    updatedAt: timestampSchema,
    canEdit: z.boolean(),
  })
  .meta({ id: 'ArticleSummary' });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleSchema = articleSummarySchema
  .extend({ bodyMarkdown: z.string() })
  .meta({ id: 'Article' });
export type Article = z.infer<typeof articleSchema>;

export const articleListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['published', 'draft', 'all']).default('published'),
});
export type ArticleListQuery = z.output<typeof articleListQuerySchema>;

export const articleChangesSchema = z
  .object({
    title: nameSchema,
    bodyMarkdown: createTextSchema(MAX_ARTICLE_LENGTH),
    coverUrl: mediaUrlSchema.nullable(),
    isPublished: z.boolean().meta({ description: 'The server sets or clears `publishedAt`.' }),
    isPinned: z.boolean().meta({ description: 'Has no effect on a draft.' }),
    notifiesMembers: z
      .boolean()
      .meta({ description: 'Applies when this request publishes the article.' }),
  })
  .partial();
export type ArticleChanges = z.output<typeof articleChangesSchema>;

export const newArticleSchema = articleChangesSchema.extend({
  id: idSchema.optional(),
  title: nameSchema,
});
export type NewArticle = z.output<typeof newArticleSchema>;
