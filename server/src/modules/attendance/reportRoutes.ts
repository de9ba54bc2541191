import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema } from '../../http/schemas.js';
import { getDayDetail, getMemberMonth } from './memberDays.js';
import {
  dailyCountsQuerySchema,
  dailyReportQuerySchema,
  dailyReportRowSchema,
  dayDetailSchema,
  dayParamsSchema,
  flagCountsSchema,
  memberMonthSchema,
  monthlyReportQuerySchema,
  monthlyReportRowSchema,
  monthParamsSchema,
} from './reportSchemas.js';
import { getDailyCounts, listDailyReportRows, listMonthlyReportRows } from './reports.js';

const reportRoute = { isHrFeature: true, tags: ['attendance', 'members'] };

export const reportRoutes = [
  defineRoute({
    ...reportRoute,
    method: 'get',
    path: '/orgs/{orgId}/members/{userId}/attendance-months/{month}',
    operationId: 'getAttendanceMonth',
    access: 'member',
    params: monthParamsSchema,
    response: { status: 200, schema: memberMonthSchema },
    handler: (context, { params }) => getMemberMonth(context, params.userId, params.month),
  }),
  defineRoute({
    ...reportRoute,
    method: 'get',
    path: '/orgs/{orgId}/members/{userId}/attendance-days/{date}',
    operationId: 'getAttendanceDay',
    access: 'member',
    tags: [...reportRoute.tags, 'approval-requests'],
    params: dayParamsSchema,
    response: { status: 200, schema: dayDetailSchema },
    handler: (context, { params }) => getDayDetail(context, params.userId, params.date),
  }),
  defineRoute({
    ...reportRoute,
    method: 'get',
    path: '/orgs/{orgId}/attendance-reports/daily-counts',
    operationId: 'getDailyAttendanceCounts',
    access: 'admin',
    params: orgParamsSchema,
    query: dailyCountsQuerySchema,
    response: { status: 200, schema: flagCountsSchema },
    handler: (context, { query }) => getDailyCounts(context, query),
  }),
  defineRoute({
    ...reportRoute,
    method: 'get',
    path: '/orgs/{orgId}/attendance-reports/daily',
    operationId: 'listDailyAttendance',
    access: 'admin',
    params: orgParamsSchema,
    query: dailyReportQuerySchema,
    response: { status: 200, schema: createPageSchema(dailyReportRowSchema) },
    handler: (context, { query }) => listDailyReportRows(context, query),
  }),
  defineRoute({
    ...reportRoute,
    method: 'get',
    path: '/orgs/{orgId}/attendance-reports/monthly',
    operationId: 'listMonthlyAttendance',
    access: 'admin',
    params: orgParamsSchema,
    query: monthlyReportQuerySchema,
    response: { status: 200, schema: createPageSchema(monthlyReportRowSchema) },
    handler: (context, { query }) => listMonthlyReportRows(context, query),
  }),
];
