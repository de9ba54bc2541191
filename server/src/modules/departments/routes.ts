import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import {
  departmentChangesSchema,
  departmentParamsSchema,
  departmentSchema,
  newDepartmentSchema,
} from './schemas.js';
import {
  createDepartment,
  deleteDepartment,
  listDepartments,
  updateDepartment,
} from './service.js';

export const departmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/departments',
    operationId: 'listDepartments',
    access: 'member',
    tags: ['departments', 'members'],
    params: orgParamsSchema,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(departmentSchema) },
    handler: (context, { query }) => listDepartments(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/departments',
    operationId: 'createDepartment',
    access: 'admin',
    tags: ['departments', 'members'],
    params: orgParamsSchema,
    body: newDepartmentSchema,
    response: { status: 201, schema: departmentSchema },
    handler: (context, { body }) => createDepartment(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/departments/{departmentId}',
    operationId: 'updateDepartment',
    access: 'admin',
    tags: ['departments', 'members'],
    params: departmentParamsSchema,
    body: departmentChangesSchema,
    response: { status: 200, schema: departmentSchema },
    handler: (context, { params, body }) => updateDepartment(context, params.departmentId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/departments/{departmentId}',
    operationId: 'deleteDepartment',
    access: 'admin',
    tags: ['departments', 'members'],
    params: departmentParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => deleteDepartment(context, params.departmentId),
  }),
];
