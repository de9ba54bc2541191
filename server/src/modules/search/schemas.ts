import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  pageQuerySchema,
} from '../../http/schemas.js';
import { excerptSchema } from '../../search/excerpts.js';
import { userSummarySchema } from '../users/schemas.js';

/** In the order in which groups are listed. */
export const searchTypeSchema = z
  .enum([
    'members',
    'messages',
    'tasks',
    'approvals',
    'articles',
    'posts',
    'files',
    'customers',
    'events',
    'notes',
  ])
  .meta({ id: 'SearchType' });
export type SearchType = z.infer<typeof searchTypeSchema>;

const searchResultSchema = z
  .object({
    id: idSchema,
    type: searchTypeSchema,
    title: excerptSchema,
    text: excerptSchema,
    person: userSummarySchema.nullable(),
    at: z
      .string()
      .nullable()
      .meta({ description: 'A timestamp, or the date of an all-day event.' }),
    link: z.string(),
  })
  .meta({ id: 'SearchResult' });
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = createPageSchema(searchResultSchema);

export const searchGroupsSchema = z.object({
  groups: z.array(searchPageSchema.extend({ type: searchTypeSchema }).meta({ id: 'SearchGroup' })),
});
export type SearchGroups = z.infer<typeof searchGroupsSchema>;

export const searchTextSchema = z.object({ searchText: nameSchema });

export const typeSearchQuerySchema = pageQuerySchema.extend({
  ...searchTextSchema.shape,
  conversationId: idSchema.optional().meta({ description: 'Limits messages to one conversation.' }),
});
export type TypeSearchQuery = z.output<typeof typeSearchQuerySchema>;

export const searchParamsSchema = orgParamsSchema.extend({ type: searchTypeSchema });
