import { IANAZone } from 'luxon';
import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
const MAX_TAG_LENGTH = 40;
const MAX_TAG_COUNT = 20;
const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/** User-written text. PostgreSQL can store neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Expected text without NUL characters')
    .overwrite((text) => text.toWellFormed());
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).trim().normalize('NFC').min(1);
export const tagSchema = createTextSchema(MAX_TAG_LENGTH).trim().normalize('NFC').min(1);
export const tagListSchema = z
  .array(tagSchema)
  .max(MAX_TAG_COUNT)
  .overwrite((tags) => [...new Set(tags)]);
export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');
export const timeZoneSchema = z
  .string()
  .refine((zone) => IANAZone.isValidZone(zone), 'Expected an IANA time zone');
export const orgParamsSchema = z.object({ orgId: idSchema });

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  searchText: createTextSchema(MAX_NAME_LENGTH).trim().default(''),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
