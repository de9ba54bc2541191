import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  searchQuerySchema,
  tagListSchema,
  tagSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { MAX_MESSAGE_LENGTH } from '../chat/messageSchemas.js';

const MAX_NOTE_LENGTH = 100_000;

const titleSchema = createTextSchema(MAX_NAME_LENGTH).trim();

export const noteParamsSchema = z.object({ noteId: idSchema });

export const noteSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    title: z.string(),
    body: z.string(),
    tags: z.array(z.string()),
    version: z.int(),
    isConflictCopy: z
      .boolean()
      .meta({ description: 'Holds text that a concurrent edit overwrote. Saving clears it.' }),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Note' });
export type Note = z.infer<typeof noteSchema>;

export const updatedNoteSchema = noteSchema.extend({
  conflictCopyId: idSchema
    .nullable()
    .meta({ description: 'The note that keeps the text that this request overwrote.' }),
});
export type UpdatedNote = z.infer<typeof updatedNoteSchema>;

export const noteTagSchema = z.object({ name: z.string() });
export type NoteTag = z.infer<typeof noteTagSchema>;

export const noteListQuerySchema = searchQuerySchema.extend({ tag: tagSchema.optional() });
export type NoteListQuery = z.output<typeof noteListQuerySchema>;

const noteFieldsSchema = z
  .object({
    title: titleSchema,
    body: createTextSchema(MAX_NOTE_LENGTH),
    tags: tagListSchema,
    editSessionId: idSchema.meta({
      description: 'Consecutive saves with the same value never conflict.',
    }),
  })
  .partial();

export const newNoteSchema = noteFieldsSchema.extend({ id: idSchema.optional() });
export type NewNote = z.output<typeof newNoteSchema>;

export const noteChangesSchema = noteFieldsSchema.extend({
  baseVersion: z
    .int32()
    .optional()
    .meta({ description: 'The `version` from which the editing session started.' }),
});
export type NoteChanges = z.output<typeof noteChangesSchema>;

export const sharedNoteSchema = z
  .object({
    id: idSchema.optional(),
    title: titleSchema,
    text: createTextSchema(MAX_MESSAGE_LENGTH).trim(),
  })
  .refine(({ title, text }) => title !== '' || text !== '', {
    path: ['text'],
    error: 'Expected a non-blank title or text',
  });
export type SharedNote = z.output<typeof sharedNoteSchema>;
