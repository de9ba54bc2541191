import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema } from '../../http/schemas.js';
import { listCheckIns } from './checkInQueries.js';
import {
  checkInListQuerySchema,
  checkInParamsSchema,
  checkInSchema,
  checkInStatusSchema,
  newCheckInSchema,
  orgClockSchema,
} from './checkInSchemas.js';
import { getCheckInStatus } from './checkInStatus.js';
import { createCheckIn } from './checkIns.js';
import { getToday } from './dates.js';
import { acceptCheckIn } from './verification.js';

export const checkInRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/clock',
    operationId: 'getOrgClock',
    access: 'member',
    isHrFeature: true,
    tags: ['attendance'],
    params: orgParamsSchema,
    response: { status: 200, schema: orgClockSchema },
    handler: (context) => ({ now: context.clock.now().toISOString(), today: getToday(context) }),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/check-in-status',
    operationId: 'getCheckInStatus',
    access: 'member',
    isHrFeature: true,
    tags: ['attendance', 'members', 'orgs'],
    params: orgParamsSchema,
    response: { status: 200, schema: checkInStatusSchema },
    handler: (context) => getCheckInStatus(context),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/check-ins',
    operationId: 'listCheckIns',
    access: 'member',
    isHrFeature: true,
    tags: ['attendance'],
    params: orgParamsSchema,
    query: checkInListQuerySchema,
    response: { status: 200, schema: createPageSchema(checkInSchema) },
    handler: (context, { query }) => listCheckIns(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/check-ins',
    operationId: 'createCheckIn',
    access: 'member',
    isHrFeature: true,
    tags: ['attendance'],
    params: orgParamsSchema,
    body: newCheckInSchema,
    response: { status: 201, schema: checkInSchema },
    handler: (context, { body }) => createCheckIn(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/check-ins/{checkInId}/acceptance',
    operationId: 'acceptCheckIn',
    access: 'admin',
    isHrFeature: true,
    tags: ['attendance'],
    params: checkInParamsSchema,
    response: { status: 200, schema: checkInSchema },
    handler: (context, { params }) => acceptCheckIn(context, params.checkInId),
  }),
];
