import { defineRoute, type Route } from '../../http/route.js';
import { createPageSchema, orgParamsSchema } from '../../http/schemas.js';
import { listBusyMembers } from './busyMembers.js';
import { buildCalendarFile } from './calendarFile.js';
import { respondToEvent } from './participants.js';
import { getEvent, listEvents, listScopedOccurrences } from './queries.js';
import {
  busyMemberQuerySchema,
  busyMembersSchema,
  eventChangesSchema,
  eventListQuerySchema,
  eventParamsSchema,
  eventSchema,
  newEventSchema,
  responseChangeSchema,
  type EventScope,
} from './schemas.js';
import { createEvent, deleteEvent, updateEvent } from './service.js';

/** The routes that exist once for an occurrence and once for it with the following ones. */
function defineScopedRoutes(scope: EventScope, path: string, operationSuffix: string): Route[] {
  return [
    defineRoute({
      method: 'patch',
      path,
      operationId: `update${operationSuffix}`,
      access: 'member',
      tags: ['events', 'room-bookings'],
      params: eventParamsSchema,
      body: eventChangesSchema,
      response: { status: 200, schema: eventSchema },
      handler: (context, { params, body }) => updateEvent(context, params.eventId, scope, body),
    }),
    defineRoute({
      method: 'delete',
      path,
      operationId: `delete${operationSuffix}`,
      access: 'member',
      tags: ['events', 'room-bookings'],
      params: eventParamsSchema,
      response: { status: 204 },
      handler: (context, { params }) => deleteEvent(context, params.eventId, scope),
    }),
    defineRoute({
      method: 'put',
      path: `${path}/response`,
      operationId: `respondTo${operationSuffix}`,
      access: 'member',
      tags: ['events'],
      params: eventParamsSchema,
      body: responseChangeSchema,
      response: { status: 200, schema: eventSchema },
      handler: (context, { params, body }) => respondToEvent(context, params.eventId, scope, body),
    }),
    defineRoute({
      method: 'get',
      path: `${path}/ics`,
      operationId: `export${operationSuffix}`,
      access: 'member',
      tags: ['events'],
      params: eventParamsSchema,
      response: { status: 200, contentType: 'text/calendar' },
      async handler(context, { params, response }) {
        const event = await getEvent(context, params.eventId);
        const occurrences = await listScopedOccurrences(context, event, scope);
        response.attachment('event.ics').send(buildCalendarFile(occurrences, context.clock.now()));
      },
    }),
  ];
}

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/events',
    operationId: 'listEvents',
    access: 'member',
    tags: ['events', 'rooms'],
    params: orgParamsSchema,
    query: eventListQuerySchema,
    response: { status: 200, schema: createPageSchema(eventSchema) },
    handler: (context, { query }) => listEvents(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/events',
    operationId: 'createEvent',
    access: 'member',
    tags: ['events', 'room-bookings'],
    params: orgParamsSchema,
    body: newEventSchema,
    response: { status: 201, schema: eventSchema },
    handler: (context, { body }) => createEvent(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/events/{eventId}',
    operationId: 'getEvent',
    access: 'member',
    tags: ['events', 'rooms'],
    params: eventParamsSchema,
    response: { status: 200, schema: eventSchema },
    handler: (context, { params }) => getEvent(context, params.eventId),
  }),
  ...defineScopedRoutes('single', '/orgs/{orgId}/events/{eventId}', 'Event'),
  ...defineScopedRoutes('following', '/orgs/{orgId}/events/{eventId}/following', 'FollowingEvents'),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/busy-members',
    operationId: 'listBusyMembers',
    access: 'member',
    tags: ['busy-members'],
    params: orgParamsSchema,
    query: busyMemberQuerySchema,
    response: { status: 200, schema: busyMembersSchema },
    handler: (context, { query }) => listBusyMembers(context, query),
  }),
];
