import { z } from 'zod';
import { createTextSchema, idSchema, orgParamsSchema } from '../../http/schemas.js';

export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;
export const MAX_EDITABLE_TEXT_BYTES = 1024 * 1024;
export const MEDIA_URL_PREFIX = '/files/';
const MAX_FILE_NAME_LENGTH = 255;

export const mediaUrlSchema = z
  .string()
  .regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected the url of an upload');

export const attachmentSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    name: z.string(),
    mime: z.string(),
    size: z.int(),
    width: z.int().nullable().meta({ description: 'Set for an image with `{url}/thumbnail`.' }),
    height: z.int().nullable(),
    isPhoto: z.boolean().meta({ description: 'An image whose metadata has been removed.' }),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;

/** The server takes an attachment's name, type and size from the upload, not from the client. */
export const attachmentReferenceSchema = z.object({ url: mediaUrlSchema });

export const uploadFieldsSchema = z.object({
  id: idSchema.optional(),
  orgId: idSchema.optional().meta({ description: 'Absent for an avatar.' }),
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH).normalize('NFC').min(1),
  keepOriginal: z
    .stringbool()
    .default(false)
    .meta({ description: 'Stores an image byte for byte, with its metadata.' }),
});
export type UploadFields = z.output<typeof uploadFieldsSchema>;

export const mediaParamsSchema = z.object({ mediaId: idSchema });
export const orgMediaParamsSchema = orgParamsSchema.extend(mediaParamsSchema.shape);

export const textContentSchema = z
  .object({
    status: z.enum(['editable', 'too_large', 'not_utf8']),
    text: z.string().meta({ description: 'The first 1 MB when too large; empty when not UTF-8.' }),
  })
  .meta({ id: 'TextContent' });
export type TextContent = z.infer<typeof textContentSchema>;
