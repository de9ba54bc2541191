import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  createPageSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { excerptSchema } from '../../search/excerpts.js';
import {
  attachmentSchema,
  MAX_EDITABLE_TEXT_BYTES,
  mediaUrlSchema,
  textContentSchema,
} from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const fileTextSchema = createTextSchema(MAX_EDITABLE_TEXT_BYTES);
const versionNumberSchema = z.int32().positive();

export const fileItemParamsSchema = orgParamsSchema.extend({ fileItemId: idSchema });
export const fileVersionParamsSchema = fileItemParamsSchema.extend({
  version: z.coerce.number().pipe(versionNumberSchema),
});

const pathSegmentSchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'PathSegment' });
export type PathSegment = z.infer<typeof pathSegmentSchema>;

export const fileItemSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    parentId: idSchema.nullable(),
    name: z.string(),
    isFolder: z.boolean(),
    url: z.string().nullable(),
    mime: z.string().nullable(),
    size: z.int(),
    attachment: attachmentSchema.nullable(),
    childCount: z.int(),
    version: z.int(),
    updatedBy: idSchema,
    lastEditor: userSummarySchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'FileItem' });
export type FileItem = z.infer<typeof fileItemSchema>;

const fileMatchSchema = z
  .object({
    name: excerptSchema,
    text: excerptSchema.nullable(),
    parentPath: z.array(pathSegmentSchema),
  })
  .meta({ id: 'FileMatch' });
export type FileSearchResult = FileItem & { match: z.infer<typeof fileMatchSchema> };

export const fileItemPageSchema = createPageSchema(
  fileItemSchema.extend({ match: fileMatchSchema.optional() }),
).extend({
  path: z.array(pathSegmentSchema).meta({ description: 'From the top level to `parentId`.' }),
});
export type FileItemPage = z.infer<typeof fileItemPageSchema>;

export const fileItemListQuerySchema = searchQuerySchema.extend({
  parentId: idSchema
    .optional()
    .meta({ description: 'Absent for the top level. A search covers every level.' }),
  sortBy: z.enum(['name', 'updatedAt', 'size']).default('name'),
});
export type FileItemListQuery = z.output<typeof fileItemListQuerySchema>;

export const fileVersionSchema = z
  .object({
    id: idSchema,
    version: z.int(),
    attachment: attachmentSchema,
    author: userSummarySchema,
    restoredVersion: z.int().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'FileVersion' });
export type FileVersion = z.infer<typeof fileVersionSchema>;

export const fileVersionDetailSchema = fileVersionSchema
  .extend({ content: textContentSchema.nullable() })
  .meta({ id: 'FileVersionDetail' });
export type FileVersionDetail = z.infer<typeof fileVersionDetailSchema>;

export const fileItemDetailSchema = fileItemSchema
  .extend({
    content: textContentSchema.nullable().meta({ description: 'Set for text and Markdown.' }),
    replacedVersion: fileVersionSchema.nullable().meta({
      description: 'Set while the current version is a save of the caller over this unseen one.',
    }),
  })
  .meta({ id: 'FileItemDetail' });
export type FileItemDetail = z.infer<typeof fileItemDetailSchema>;

export const trashedFileItemSchema = fileItemSchema
  .extend({ deletedBy: userSummarySchema, deletedAt: timestampSchema })
  .meta({ id: 'TrashedFileItem' });
export type TrashedFileItem = z.infer<typeof trashedFileItemSchema>;

export const newFileItemSchema = z
  .object({
    id: idSchema.optional(),
    parentId: idSchema.nullish(),
    name: nameSchema.optional().meta({ description: 'Defaults to the name of the upload.' }),
    isFolder: z.boolean().optional(),
    url: mediaUrlSchema.optional().meta({ description: 'An upload of the caller.' }),
    text: fileTextSchema.optional().meta({ description: 'The content of a new text file.' }),
  })
  .refine(({ name, url }) => name ?? url, { path: ['name'], error: 'Expected a name or a url' })
  .refine(({ isFolder, url, text }) => [isFolder, url, text].filter(Boolean).length <= 1, {
    path: ['url'],
    error: 'Expected at most one of isFolder, url and text',
  });
export type NewFileItem = z.output<typeof newFileItemSchema>;

export const fileItemChangesSchema = z
  .object({ name: nameSchema, parentId: idSchema.nullable() })
  .partial();
export type FileItemChanges = z.output<typeof fileItemChangesSchema>;

export const fileSaveSchema = z.object({
  text: fileTextSchema,
  baseVersion: versionNumberSchema.meta({ description: 'The version that the writer opened.' }),
  editSessionId: idSchema
    .optional()
    .meta({ description: 'Consecutive saves with the same value never conflict.' }),
});
export type FileSave = z.output<typeof fileSaveSchema>;
