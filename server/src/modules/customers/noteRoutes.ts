import { defineRoute } from '../../http/route.js';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.js';
import {
  createCustomerNote,
  deleteCustomerNote,
  listCustomerNotes,
  updateCustomerNote,
} from './notes.js';
import {
  customerNoteChangesSchema,
  customerNoteParamsSchema,
  customerNoteSchema,
  customerParamsSchema,
  newCustomerNoteSchema,
} from './schemas.js';

export const customerNoteRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/customers/{customerId}/notes',
    operationId: 'listCustomerNotes',
    access: 'member',
    tags: ['customers'],
    params: customerParamsSchema,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(customerNoteSchema) },
    handler: (context, { params, query }) => listCustomerNotes(context, params.customerId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/customers/{customerId}/notes',
    operationId: 'createCustomerNote',
    access: 'member',
    tags: ['customers'],
    params: customerParamsSchema,
    body: newCustomerNoteSchema,
    response: { status: 201, schema: customerNoteSchema },
    handler: (context, { params, body }) => createCustomerNote(context, params.customerId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/customers/{customerId}/notes/{noteId}',
    operationId: 'updateCustomerNote',
    access: 'member',
    tags: ['customers'],
    params: customerNoteParamsSchema,
    body: customerNoteChangesSchema,
    response: { status: 200, schema: customerNoteSchema },
    handler: (context, { params, body }) => updateCustomerNote(context, params, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/customers/{customerId}/notes/{noteId}',
    operationId: 'deleteCustomerNote',
    access: 'member',
    tags: ['customers'],
    params: customerNoteParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => deleteCustomerNote(context, params),
  }),
];
