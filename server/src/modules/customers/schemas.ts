import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  searchQuerySchema,
  tagListSchema,
  tagSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const RECENT_NOTE_COUNT = 3;
const MAX_NOTE_LENGTH = 5000;
const MAX_IMPORT_COUNT = 20_000;
const MAX_BOOK_MEMBER_COUNT = 2000;

const noteKindSchema = z
  .enum(['call', 'visit', 'message', 'email', 'other'])
  .meta({ id: 'CustomerNoteKind' });

export const customerNoteSchema = z
  .object({
    id: idSchema,
    customerId: idSchema,
    kind: noteKindSchema,
    text: z.string(),
    at: timestampSchema,
    userId: idSchema,
    user: userSummarySchema,
    canEdit: z.boolean(),
    canDelete: z.boolean(),
  })
  .meta({ id: 'CustomerNote' });
export type CustomerNote = z.infer<typeof customerNoteSchema>;

export const newCustomerNoteSchema = z.object({
  id: idSchema.optional(),
  kind: noteKindSchema.optional(),
  text: createTextSchema(MAX_NOTE_LENGTH).trim().min(1),
});
export type NewCustomerNote = z.output<typeof newCustomerNoteSchema>;

export const customerNoteChangesSchema = newCustomerNoteSchema.omit({ id: true }).partial();
export type CustomerNoteChanges = z.output<typeof customerNoteChangesSchema>;

export const customerSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    company: z.string().nullable(),
    phone: z.string().nullable().meta({
      description: 'E.164, with `;ext=` before an extension, or text that could not be parsed.',
    }),
    email: z.string().nullable(),
    tags: z.array(z.string()),
    ownerId: idSchema,
    owner: userSummarySchema,
    notes: z
      .array(customerNoteSchema)
      .meta({ description: `The ${RECENT_NOTE_COUNT} newest entries of the contact log.` }),
    canEdit: z.boolean(),
  })
  .meta({ id: 'Customer' });
export type Customer = z.infer<typeof customerSchema>;

export const customerChangesSchema = z
  .object({
    name: nameSchema,
    company: nameSchema.nullable(),
    phone: nameSchema.nullable(),
    email: nameSchema
      .toLowerCase()
      .regex(/^[^\s@]+@[^\s@]+$/, 'Expected an email address')
      .nullable(),
    tags: tagListSchema,
    ownerId: idSchema,
  })
  .partial();
export type CustomerChanges = z.output<typeof customerChangesSchema>;

export const newCustomerSchema = customerChangesSchema.extend({
  id: idSchema.optional(),
  name: nameSchema,
});
export type NewCustomer = z.output<typeof newCustomerSchema>;

export const contactImportSchema = z.object({
  contacts: z
    .array(
      newCustomerSchema
        .pick({ name: true, company: true, phone: true, email: true })
        .meta({ id: 'ImportedContact' }),
    )
    .max(MAX_IMPORT_COUNT),
});

export const contactImportResultSchema = z
  .object({ addedCount: z.int(), skippedCount: z.int() })
  .meta({ id: 'ContactImportResult' });
export type ContactImportResult = z.infer<typeof contactImportResultSchema>;

export const customerTagSchema = z.object({ name: z.string() });
export type CustomerTag = z.infer<typeof customerTagSchema>;

export const customerBookSchema = z
  .object({
    scope: z.enum(['all', 'own', 'none']).meta({
      description: 'The customers that the caller can read. Adding one requires `all`.',
    }),
    customerCount: z.int(),
  })
  .meta({ id: 'CustomerBook' });
export type CustomerBook = z.infer<typeof customerBookSchema>;

export const bookAccessSchema = z
  .object({ isLimited: z.boolean(), members: z.array(userSummarySchema) })
  .meta({ id: 'CustomerBookAccess' });
export type BookAccess = z.infer<typeof bookAccessSchema>;

export const newBookAccessSchema = z.object({
  isLimited: z.boolean(),
  memberIds: z.array(idSchema).max(MAX_BOOK_MEMBER_COUNT).default([]),
});
export type NewBookAccess = z.output<typeof newBookAccessSchema>;

export const customerListQuerySchema = searchQuerySchema.extend({
  tag: tagSchema.optional(),
  ownerId: idSchema.optional(),
});
export type CustomerListQuery = z.output<typeof customerListQuerySchema>;

export const customerParamsSchema = orgParamsSchema.extend({ customerId: idSchema });
export const customerNoteParamsSchema = customerParamsSchema.extend({ noteId: idSchema });
export type CustomerNoteParams = z.output<typeof customerNoteParamsSchema>;
