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

const rosterRoute = { access: 'admin' as const, isHrFeature: true, tags: ['employees', 'members'] };

export const employeeRoutes = [
  defineRoute({
    ...rosterRoute,
    method: 'get',
    path: '/orgs/{orgId}/employees',
    operationId: 'listEmployees',
    params: orgParamsSchema,
    query: employeeListQuerySchema,
    response: { status: 200, schema: employeePageSchema },
    handler: (context, { query }) => listEmployees(context, query),
  }),
  defineRoute({
    ...rosterRoute,
    method: 'get',
    path: '/orgs/{orgId}/employees/{userId}',
    operationId: 'getEmployee',
    params: memberParamsSchema,
    response: { status: 200, schema: employeeSchema },
    handler: (context, { params }) => getEmployee(context, params.userId),
  }),
  defineRoute({
    ...rosterRoute,
    method: 'patch',
    path: '/orgs/{orgId}/employees/{userId}',
    operationId: 'updateEmployee',
    params: memberParamsSchema,
    body: employeeChangesSchema,
    response: { status: 200, schema: employeeSchema },
    handler: (context, { params, body }) => updateEmployee(context, params.userId, body),
  }),
  defineRoute({
    ...rosterRoute,
    method: 'get',
    path: '/orgs/{orgId}/headcount',
    operationId: 'getHeadcount',
    params: orgParamsSchema,
    response: { status: 200, schema: headcountSchema },
    handler: (context) => getHeadcount(context),
  }),
];
