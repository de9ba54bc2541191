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

const tags = ['customers'];
const path = '/orgs/{orgId}/customers/{customerId}/notes';
const listRoute = { tags, path, params: customerParamsSchema };
const noteRoute = { tags, path: `${path}/{noteId}`, params: customerNoteParamsSchema };

export const customerNoteRoutes = [
  defineRoute({
    ...listRoute,
    method: 'get',
    operationId: 'listCustomerNotes',
    access: 'member',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(customerNoteSchema) },
    handler: (context, { params, query }) => listCustomerNotes(context, params.customerId, query),
  }),
  defineRoute({
    ...listRoute,
    method: 'post',
    operationId: 'createCustomerNote',
    access: 'member',
    body: newCustomerNoteSchema,
    response: { status: 201, schema: customerNoteSchema },
    handler: (context, { params, body }) => createCustomerNote(context, params.customerId, body),
  }),
  defineRoute({
    ...noteRoute,
    method: 'patch',
    operationId: 'updateCustomerNote',
    access: 'member',
    body: customerNoteChangesSchema,
    response: { status: 200, schema: customerNoteSchema },
    handler: (context, { params, body }) => updateCustomerNote(context, params, body),
  }),
  defineRoute({
    ...noteRoute,
    method: 'delete',
    operationId: 'deleteCustomerNote',
    access: 'member',
    response: { status: 204 },
    handler: (context, { params }) => deleteCustomerNote(context, params),
  }),
];
