import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { getItem, listItemEvents, listItems } from './queries.js';
import {
  equipmentChangesSchema,
  equipmentEventSchema,
  equipmentItemSchema,
  equipmentListQuerySchema,
  equipmentPageSchema,
  equipmentParamsSchema,
  newEquipmentItemSchema,
} from './schemas.js';
import { createItem, deleteItem, updateItem } from './service.js';

const tags = ['equipment'];
const listRoute = { tags, path: '/orgs/{orgId}/equipment', params: orgParamsSchema };
const itemRoute = { tags, path: '/orgs/{orgId}/equipment/{itemId}', params: equipmentParamsSchema };

export const equipmentRoutes = [
  defineRoute({
    ...listRoute,
    method: 'get',
    operationId: 'listEquipmentItems',
    access: 'member',
    query: equipmentListQuerySchema,
    response: { status: 200, schema: equipmentPageSchema },
    handler: (context, { query }) => listItems(context, query),
  }),
  defineRoute({
    ...listRoute,
    method: 'post',
    operationId: 'createEquipmentItem',
    access: 'admin',
    body: newEquipmentItemSchema,
    response: { status: 201, schema: equipmentItemSchema },
    handler: (context, { body }) => createItem(context, body),
  }),
  defineRoute({
    ...itemRoute,
    method: 'get',
    operationId: 'getEquipmentItem',
    access: 'member',
    response: { status: 200, schema: equipmentItemSchema },
    handler: (context, { params }) => getItem(context, params.itemId),
  }),
  defineRoute({
    ...itemRoute,
    method: 'patch',
    operationId: 'updateEquipmentItem',
    access: 'admin',
    body: equipmentChangesSchema,
    response: { status: 200, schema: equipmentItemSchema },
    handler: (context, { params, body }) => updateItem(context, params.itemId, body),
  }),
  defineRoute({
    ...itemRoute,
    method: 'delete',
    operationId: 'deleteEquipmentItem',
    access: 'admin',
    response: { status: 204 },
    handler: (context, { params }) => deleteItem(context, params.itemId),
  }),
  defineRoute({
    ...itemRoute,
    method: 'get',
    path: '/orgs/{orgId}/equipment/{itemId}/events',
    operationId: 'listEquipmentEvents',
    access: 'member',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(equipmentEventSchema) },
    handler: (context, { params, query }) => listItemEvents(context, params.itemId, query),
  }),
];
