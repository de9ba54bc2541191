import { defineRoute } from '../../http/route.js';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.js';
import { conversationParamsSchema } from '../chat/conversationSchemas.js';
import { messageSchema } from '../chat/messageSchemas.js';
import { getNote, listNotes, listNoteTags } from './queries.js';
import {
  newNoteSchema,
  noteChangesSchema,
  noteListQuerySchema,
  noteParamsSchema,
  noteSchema,
  noteTagSchema,
  sharedNoteSchema,
  updatedNoteSchema,
} from './schemas.js';
import { createNote, deleteNote, shareNote, updateNote } from './service.js';

export const noteRoutes = [
  defineRoute({
    method: 'get',
    path: '/notes',
    operationId: 'listNotes',
    access: 'user',
    tags: ['notes'],
    query: noteListQuerySchema,
    response: { status: 200, schema: createPageSchema(noteSchema) },
    handler: (context, { query }) => listNotes(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/notes',
    operationId: 'createNote',
    access: 'user',
    tags: ['notes'],
    body: newNoteSchema,
    response: { status: 201, schema: noteSchema },
    handler: (context, { body }) => createNote(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/notes/{noteId}',
    operationId: 'getNote',
    access: 'user',
    tags: ['notes'],
    params: noteParamsSchema,
    response: { status: 200, schema: noteSchema },
    handler: (context, { params }) => getNote(context, params.noteId),
  }),
  defineRoute({
    method: 'patch',
    path: '/notes/{noteId}',
    operationId: 'updateNote',
    access: 'user',
    tags: ['notes'],
    params: noteParamsSchema,
    body: noteChangesSchema,
    response: { status: 200, schema: updatedNoteSchema },
    handler: (context, { params, body }) => updateNote(context, params.noteId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/notes/{noteId}',
    operationId: 'deleteNote',
    access: 'user',
    tags: ['notes'],
    params: noteParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => deleteNote(context, params.noteId),
  }),
  defineRoute({
    method: 'get',
    path: '/note-tags',
    operationId: 'listNoteTags',
    access: 'user',
    tags: ['notes'],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(noteTagSchema) },
    handler: (context, { query }) => listNoteTags(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/conversations/{conversationId}/shared-notes',
    operationId: 'shareNote',
    access: 'member',
    tags: ['messages'],
    params: conversationParamsSchema,
    body: sharedNoteSchema,
    response: { status: 201, schema: messageSchema },
    handler: (context, { params, body }) => shareNote(context, params.conversationId, body),
  }),
];
