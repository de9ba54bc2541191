import { defineRoute } from '../../http/route.js';
import { createPageSchema, orgParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { listRoomBookings, listRooms } from './queries.js';
import {
  bookingListQuerySchema,
  newRoomSchema,
  roomBookingSchema,
  roomChangesSchema,
  roomParamsSchema,
  roomSchema,
} from './schemas.js';
import { createRoom, deleteRoom, updateRoom } from './service.js';

export const roomRoutes = [
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/rooms',
    operationId: 'listRooms',
    access: 'member',
    tags: ['rooms'],
    params: orgParamsSchema,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(roomSchema) },
    handler: (context, { query }) => listRooms(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/rooms',
    operationId: 'createRoom',
    access: 'admin',
    tags: ['rooms'],
    params: orgParamsSchema,
    body: newRoomSchema,
    response: { status: 201, schema: roomSchema },
    handler: (context, { body }) => createRoom(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/rooms/{roomId}',
    operationId: 'updateRoom',
    access: 'admin',
    tags: ['rooms'],
    params: roomParamsSchema,
    body: roomChangesSchema,
    response: { status: 200, schema: roomSchema },
    handler: (context, { params, body }) => updateRoom(context, params.roomId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/orgs/{orgId}/rooms/{roomId}',
    operationId: 'deleteRoom',
    access: 'admin',
    tags: ['rooms'],
    params: roomParamsSchema,
    response: { status: 204 },
    handler: (context, { params }) => deleteRoom(context, params.roomId),
  }),
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/room-bookings',
    operationId: 'listRoomBookings',
    access: 'member',
    tags: ['room-bookings'],
    params: orgParamsSchema,
    query: bookingListQuerySchema,
    response: { status: 200, schema: createPageSchema(roomBookingSchema) },
    handler: (context, { query }) => listRoomBookings(context, query),
  }),
];
