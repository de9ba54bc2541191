import { z } from 'zod';
import { pageQuerySchema } from '../../http/schemas.js';

/** Any slug is accepted, so that a malformed one gets the "not available" page too. */
export const siteParamsSchema = z.object({ slug: z.string() });

export const siteQuerySchema = z.object({ previewToken: z.string().optional() });

export const boardQuerySchema = siteQuerySchema.extend({
  cursor: pageQuerySchema.shape.cursor,
  result: z.enum(['posted', 'unreviewed']).optional(),
});
export type BoardQuery = z.output<typeof boardQuerySchema>;

/** What the visitor typed, before validation, so that a refused form can show it again. */
export const postFormSchema = z.object({
  authorName: z.string().default(''),
  // Browsers submit each line break as CRLF.
  text: z
    .string()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .default(''),
  website: z.string().default('').meta({ description: 'The honeypot. It must be empty.' }),
});
export type PostForm = z.output<typeof postFormSchema>;
