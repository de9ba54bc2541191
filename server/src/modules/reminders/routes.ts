import { defineRoute } from '../../http/route.js';
import { createPageSchema, pageQuerySchema } from '../../http/schemas.js';
import { eventSummarySchema } from '../events/schemas.js';
import { listReminderEvents } from './queries.js';

export const reminderRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/reminders',
    operationId: 'listReminders',
    access: 'user',
    tags: ['events', 'rooms'],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(eventSummarySchema) },
    handler: (context, { query }) => listReminderEvents(context, query),
  }),
];
