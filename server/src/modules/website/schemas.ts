import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from '../../http/schemas.js';
import { languageSchema } from '../../language.js';
import { mediaUrlSchema } from '../media/schemas.js';

const MAX_INTRO_LENGTH = 1000;
const MAX_SECTION_COUNT = 30;
/** For all sections together, because every anonymous request renders all of them. */
const MAX_BODY_LENGTH = 100_000;

export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(3)
  .max(60, { abort: true })
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected letters and digits, joined by single hyphens');

const sectionSchema = z
  .object({ id: idSchema, heading: z.string(), bodyMarkdown: z.string() })
  .meta({ id: 'WebsiteSection' });

export const websiteSchema = z
  .object({
    id: idSchema.meta({ description: 'Equal to `orgId`.' }),
    orgId: idSchema,
    slug: z.string(),
    url: z.string().meta({ description: 'The absolute URL of the public page.' }),
    title: z.string(),
    intro: z.string(),
    logoUrl: z.string().nullable(),
    accentColor: z.string(),
    language: languageSchema,
    sections: z.array(sectionSchema),
    published: z.boolean(),
    reviewsPosts: z.boolean().meta({ description: 'New community posts start hidden.' }),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Website' });
export type Website = z.infer<typeof websiteSchema>;

const sectionListSchema = z
  .array(
    z.object({
      id: idSchema.optional(),
      heading: nameSchema,
      bodyMarkdown: createTextSchema(MAX_BODY_LENGTH),
    }),
  )
  .max(MAX_SECTION_COUNT)
  .refine(
    (sections) =>
      sections.map(({ bodyMarkdown }) => bodyMarkdown).join('').length <= MAX_BODY_LENGTH,
    `Expected at most ${MAX_BODY_LENGTH} characters of bodyMarkdown in all sections`,
  )
  .refine((sections) => {
    const ids = sections.flatMap(({ id }) => id ?? []);
    return new Set(ids).size === ids.length;
  }, 'Expected distinct section ids');

export const websiteChangesSchema = z
  .object({
    slug: slugSchema,
    title: nameSchema,
    intro: createTextSchema(MAX_INTRO_LENGTH).trim(),
    logoUrl: mediaUrlSchema.nullable(),
    accentColor: z
      .string()
      .regex(/^#[0-9A-Fa-f]{6}$/, 'Expected #RRGGBB')
      .toUpperCase(),
    language: languageSchema,
    sections: sectionListSchema,
    published: z.boolean(),
    reviewsPosts: z.boolean(),
  })
  .partial();
export type WebsiteChanges = z.output<typeof websiteChangesSchema>;

export const websitePreviewSchema = z
  .object({
    path: z.string().meta({ description: 'Server-relative. It needs no bearer token.' }),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'WebsitePreview' });
export type WebsitePreview = z.infer<typeof websitePreviewSchema>;
