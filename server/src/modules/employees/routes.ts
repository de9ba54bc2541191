import { defineRoute } from '../../http/route.js';
import { orgParamsSchema } from '../../http/schemas.js';
import { memberParamsSchema } from '../members/schemas.js';
import {
  employeeChangesSchema,
  employeeListQuerySchema,
  employeePageSchema,
  employeeSchema,
  headcountSchema,
} from './schemas.js';
import { getEmployee, getHeadcount, listEmployees, updateEmployee } from './service.js';

export const employeeRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/employees',
    operationId: 'listEmployees',
    access: 'admin',
    isHrFeature: true,
    tags: ['employees', 'members'],
    params: orgParamsSchema,
    query: employeeListQuerySchema,
    response: { status: 200, schema: employeePageSchema },
    handler: (context, { query }) => listEmployees(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/employees/{userId}',
    operationId: 'getEmployee',
    access: 'admin',
    isHrFeature: true,
    tags: ['employees', 'members'],
    params: memberParamsSchema,
    response: { status: 200, schema: employeeSchema },
    handler: (context, { params }) => getEmployee(context, params.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/employees/{userId}',
    operationId: 'updateEmployee',
    access: 'admin',
    isHrFeature: true,
    tags: ['employees', 'members'],
    params: memberParamsSchema,
    body: employeeChangesSchema,
    response: { status: 200, schema: employeeSchema },
    handler: (context, { params, body }) => updateEmployee(context, params.userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/headcount',
    operationId: 'getHeadcount',
    access: 'admin',
    isHrFeature: true,
    tags: ['employees', 'members'],
    params: orgParamsSchema,
    response: { status: 200, schema: headcountSchema },
    handler: (context) => getHeadcount(context),
  }),
];
