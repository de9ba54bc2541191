import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createPageSchema, idSchema, pageQuerySchema } from '../../http/schemas.js';
import { deviceSchema } from './schemas.js';
import { listDevices, signOutDevice, signOutOtherDevices } from './service.js';

export const deviceRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/devices',
    operationId: 'listDevices',
    access: 'user',
    tags: ['devices'],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(deviceSchema) },
    handler: (context, { query }) => listDevices(context, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/devices',
    operationId: 'signOutOtherDevices',
    access: 'user',
    tags: ['devices'],
    response: { status: 204 },
    handler: (context) => signOutOtherDevices(context),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/devices/{deviceId}',
    operationId: 'signOutDevice',
    access: 'user',
    tags: ['devices'],
    params: z.object({ deviceId: idSchema }),
    response: { status: 204 },
    handler: (context, { params }) => signOutDevice(context, params.deviceId),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    access: 'user',
    tags: [],
    response: { status: 204 },
    handler: (context) => signOutDevice(context, context.deviceId),
  }),
];
