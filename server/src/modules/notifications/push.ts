import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { ServerContext, UserContext } from '../../context.js';
import { matchesAnyId } from '../../db/expressions.js';
import { idSchema } from '../../http/schemas.js';
import { defineQueuedJob, enqueueJobs } from '../../jobs/job.js';
import { notificationContentSchema, type PushRegistration } from './schemas.js';
import { getNotificationSettings, isWithinQuietHours } from './settings.js';

const HIDDEN_MESSAGE_TEXT = { en: 'New message', zh: '你有一条新消息' };

const pushSchema = notificationContentSchema.extend({ userId: idSchema });
export type Push = z.infer<typeof pushSchema>;

export function selectHasPushToken(userIdColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from devices where user_id = ${sql.ref(userIdColumn)} and push_token is not null
  )`;
}

export const sendPushJob = defineQueuedJob({
  name: 'send_push',
  payloadSchema: pushSchema,
  async handler(context, { userId, orgId, category, title, body, link }) {
    const { db, clock, pushGateway } = context;
    // Checked on every attempt: the recipient may have left the org since the job was enqueued.
    const recipient = await db
      .selectFrom('users')
      .innerJoin('memberships', 'memberships.userId', 'users.id')
      .select(['language', 'timeZone'])
      .where('users.id', '=', userId)
      .where('orgId', '=', orgId)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (!recipient) return;

    const { language, timeZone } = recipient;
    const settings = await getNotificationSettings(context, userId);
    if (settings.mutedCategories.includes(category)) return;
    if (isWithinQuietHours(settings, clock.now(), timeZone)) return;

    const isTextHidden = category === 'messages' && !settings.showsMessageText;
    const text = isTextHidden ? HIDDEN_MESSAGE_TEXT : body;
    await pushGateway?.send(userId, title[language], text[language], link);
  },
});

export const registerPushTokenJob = defineQueuedJob({
  name: 'register_push_token',
  payloadSchema: z.object({ pushToken: z.string() }),
  async handler({ pushGateway }, { pushToken }) {
    await pushGateway?.register(pushToken);
  },
});

/** Enqueues a job for each push whose recipient has a device with a push token. */
export async function enqueuePushes(context: ServerContext, pushes: Push[]): Promise<void> {
  if (!context.pushGateway) return;

  const userIds = pushes.map((push) => push.userId);
  const recipients = await context.db
    .selectFrom('users')
    .select('id')
    .where(matchesAnyId('id', userIds))
    .where(selectHasPushToken('users.id'))
    .execute();

  const recipientIds = new Set(recipients.map((recipient) => recipient.id));
  const deliverablePushes = pushes.filter((push) => recipientIds.has(push.userId));
  await enqueueJobs(context, sendPushJob, deliverablePushes);
}

/** A push token belongs to the device that registered it last. */
export async function setPushToken(
  context: UserContext,
  { pushToken, platform }: PushRegistration,
): Promise<void> {
  const update = context.db.updateTable('devices');
  await update.set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
  await update.set({ pushToken, platform }).where('id', '=', context.deviceId).execute();
  await enqueueJobs(context, registerPushTokenJob, [{ pushToken }]);
}
