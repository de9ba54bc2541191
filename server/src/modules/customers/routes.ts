import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { getCustomerBook } from './access.js';
import { getBookAccess, setBookAccess } from './accessSettings.js';
import { addCustomers } from './bulkInsert.js';
import { getCustomer, listCustomers, listCustomerTags } from './queries.js';
import {
  bookAccessSchema,
  contactImportResultSchema,
  contactImportSchema,
  customerBookSchema,
  customerChangesSchema,
  customerListQuerySchema,
  customerParamsSchema,
  customerSchema,
  customerTagSchema,
  newBookAccessSchema,
  newCustomerSchema,
} from './schemas.js';
import { createCustomer, deleteCustomer, updateCustomer } from './service.js';

const tags = ['customers'];
const orgRoute = { tags, params: orgParamsSchema };
const listRoute = { ...orgRoute, path: '/orgs/{orgId}/customers' };
const accessRoute = { ...orgRoute, path: '/orgs/{orgId}/customer-book/access' };
const customerRoute = {
  tags,
  path: '/orgs/{orgId}/customers/{customerId}',
  params: customerParamsSchema,
};

export const customerRoutes = [
  defineRoute({
    ...listRoute,
    method: 'get',
    operationId: 'listCustomers',
    access: 'member',
    query: customerListQuerySchema,
    response: { status: 200, schema: createPageSchema(customerSchema) },
    handler: (context, { query }) => listCustomers(context, query),
  }),
  defineRoute({
    ...listRoute,
    method: 'post',
    operationId: 'createCustomer',
    access: 'member',
    body: newCustomerSchema,
    response: { status: 201, schema: customerSchema },
    handler: (context, { body }) => createCustomer(context, body),
  }),
  defineRoute({
    ...customerRoute,
    method: 'get',
    operationId: 'getCustomer',
    access: 'member',
    response: { status: 200, schema: customerSchema },
    handler: (context, { params }) => getCustomer(context, params.customerId),
  }),
  defineRoute({
    ...customerRoute,
    method: 'patch',
    operationId: 'updateCustomer',
    access: 'member',
    body: customerChangesSchema,
    response: { status: 200, schema: customerSchema },
    handler: (context, { params, body }) => updateCustomer(context, params.customerId, body),
  }),
  defineRoute({
    ...customerRoute,
    method: 'delete',
    operationId: 'deleteCustomer',
    access: 'member',
    response: { status: 204 },
    handler: (context, { params }) => deleteCustomer(context, params.customerId),
  }),
  defineRoute({
    ...orgRoute,
    method: 'get',
    path: '/orgs/{orgId}/customer-tags',
    operationId: 'listCustomerTags',
    access: 'member',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(customerTagSchema) },
    handler: (context, { query }) => listCustomerTags(context, query),
  }),
  defineRoute({
    ...orgRoute,
    method: 'post',
    path: '/orgs/{orgId}/contact-imports',
    operationId: 'importContacts',
    access: 'member',
    body: contactImportSchema,
    response: { status: 200, schema: contactImportResultSchema },
    handler: (context, { body }) => addCustomers(context, body.contacts),
  }),
  defineRoute({
    ...orgRoute,
    method: 'get',
    path: '/orgs/{orgId}/customer-book',
    operationId: 'getCustomerBook',
    access: 'member',
    response: { status: 200, schema: customerBookSchema },
    handler: getCustomerBook,
  }),
  defineRoute({
    ...accessRoute,
    method: 'get',
    operationId: 'getCustomerBookAccess',
    access: 'admin',
    response: { status: 200, schema: bookAccessSchema },
    handler: getBookAccess,
  }),
  defineRoute({
    ...accessRoute,
    method: 'put',
    operationId: 'setCustomerBookAccess',
    access: 'admin',
    body: newBookAccessSchema,
    response: { status: 200, schema: bookAccessSchema },
    handler: (context, { body }) => setBookAccess(context, body),
  }),
];
