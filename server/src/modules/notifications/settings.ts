import { DateTime } from 'luxon';
import type { ServerContext, UserContext } from '../../context.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { notificationSettingsSchema, type NotificationSettings } from './schemas.js';

const DEFAULT_SETTINGS: NotificationSettings = {
  mutedCategories: [],
  hasQuietHours: false,
  quietStartTime: '22:00',
  quietEndTime: '07:00',
  showsMessageText: true,
};

export async function getNotificationSettings(
  { db }: ServerContext,
  userId: string,
): Promise<NotificationSettings> {
  const row = await db
    .selectFrom('notificationSettings')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ? notificationSettingsSchema.parse(row) : DEFAULT_SETTINGS;
}

export async function updateNotificationSettings(
  context: UserContext,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const { db, userId } = context;
  await db
    .insertInto('notificationSettings')
    .values({ userId, ...DEFAULT_SETTINGS, ...changes })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId, ...changes }))
    .execute();

  publishResourceChange(context, [userId], {
    orgId: null,
    resource: 'notification-settings',
    id: userId,
  });
  return getNotificationSettings(context, userId);
}

/** The start is included and the end is not. The range may cross midnight. */
export function isWithinQuietHours(
  settings: NotificationSettings,
  time: Date,
  timeZone: string,
): boolean {
  if (!settings.hasQuietHours) return false;

  const { quietStartTime: start, quietEndTime: end } = settings;
  const localTime = DateTime.fromJSDate(time, { zone: timeZone }).toFormat('HH:mm');
  return start <= end
    ? localTime >= start && localTime < end
    : localTime >= start || localTime < end;
}
