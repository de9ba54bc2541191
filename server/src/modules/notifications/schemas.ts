import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { localizedTextSchema } from '../../language.js';
import { devicePlatformSchema } from '../auth/schemas.js';

const notificationCategorySchema = z
  .enum([
    'messages',
    'tasks',
    'approvals',
    'news',
    'circles',
    'attendance',
    'wallet',
    'schedule',
    'organization',
    'community',
  ])
  .meta({ id: 'NotificationCategory' });

export const notificationContentSchema = z.object({
  orgId: idSchema,
  category: notificationCategorySchema,
  title: localizedTextSchema,
  body: localizedTextSchema,
  link: z.string().meta({ description: 'The app path of the record, under `/orgs/{orgId}/`.' }),
});

export const notificationSchema = notificationContentSchema
  .extend({ id: idSchema, orgName: z.string(), isRead: z.boolean(), createdAt: timestampSchema })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

const settingsShape = {
  mutedCategories: z
    .array(notificationCategorySchema)
    .max(notificationCategorySchema.options.length),
  hasQuietHours: z.boolean(),
  quietStartTime: timeOfDaySchema,
  quietEndTime: timeOfDaySchema,
  showsMessageText: z.boolean(),
};
export const notificationSettingsSchema = z
  .object(settingsShape)
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export const settingsChangesSchema = z.object(settingsShape).partial();

export const pushRegistrationSchema = z.object({
  pushToken: createTextSchema(1024).min(1),
  platform: devicePlatformSchema,
});
export type PushRegistration = z.output<typeof pushRegistrationSchema>;
