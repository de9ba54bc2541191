import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import {
  countUnreadNotifications,
  listNotifications,
  markInboxRead,
  setNotificationRead,
} from './inbox.js';
import { setPushToken } from './push.js';
import {
  notificationSchema,
  notificationSettingsSchema,
  pushRegistrationSchema,
  settingsChangesSchema,
} from './schemas.js';
import { getNotificationSettings, updateNotificationSettings } from './settings.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/notifications',
    operationId: 'listNotifications',
    access: 'user',
    tags: ['notifications'],
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(notificationSchema) },
    handler: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notifications/{notificationId}',
    operationId: 'updateNotification',
    access: 'user',
    tags: ['notifications'],
    params: z.object({ notificationId: idSchema }),
    body: z.object({ isRead: z.boolean() }),
    response: { status: 204 },
    handler: (context, { params, body }) =>
      setNotificationRead(context, params.notificationId, body.isRead),
  }),
  defineRoute({
    method: 'get',
    path: '/me/inbox',
    operationId: 'getInbox',
    access: 'user',
    tags: ['notifications'],
    response: { status: 200, schema: z.object({ unreadCount: z.int() }) },
    handler: async (context) => ({ unreadCount: await countUnreadNotifications(context) }),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/inbox',
    operationId: 'markInboxRead',
    access: 'user',
    tags: ['notifications'],
    body: z.object({ readUntil: timestampSchema }),
    response: { status: 204 },
    handler: (context, { body }) => markInboxRead(context, body.readUntil),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    access: 'user',
    tags: ['notification-settings'],
    response: { status: 200, schema: notificationSettingsSchema },
    handler: (context) => getNotificationSettings(context, context.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    access: 'user',
    tags: ['notification-settings'],
    body: settingsChangesSchema,
    response: { status: 200, schema: notificationSettingsSchema },
    handler: (context, { body }) => updateNotificationSettings(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    operationId: 'setPushToken',
    access: 'user',
    tags: [],
    body: pushRegistrationSchema,
    response: { status: 204 },
    handler: (context, { body }) => setPushToken(context, body),
  }),
];
