import { sql } from 'kysely';
import type { UserContext } from '../../context.js';
import { fetchPage } from '../../db/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import type { Page, PageQuery } from '../../http/schemas.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { getExpiryCutoff } from '../auth/sessions.js';
import type { Device } from './schemas.js';

/** Lists the devices whose token is still valid, the caller's own first. */
export function listDevices(context: UserContext, pageQuery: PageQuery): Promise<Page<Device>> {
  const isCurrent = sql<boolean>`(id = ${context.deviceId})`;
  const query = context.db
    .selectFrom('devices')
    .select(['id', 'userId', 'name', 'platform', 'lastSeenAt', isCurrent.as('isCurrent')])
    .where('userId', '=', context.userId)
    .where('lastSeenAt', '>', getExpiryCutoff(context.clock));
  return fetchPage(query, pageQuery, { keys: [isCurrent, 'lastSeenAt', 'id'], direction: 'desc' });
}

function disconnectDevice(context: UserContext, deviceId: string): void {
  context.runAfterCommit(() => context.publisher.disconnectDevice(deviceId));
  publishResourceChange(context, [context.userId], {
    orgId: null,
    resource: 'devices',
    id: deviceId,
  });
}

/** Deleting the row revokes the device's token and push token. */
export async function signOutDevice(context: UserContext, deviceId: string): Promise<void> {
  await context.db
    .deleteFrom('devices')
    .where('userId', '=', context.userId)
    .where('id', '=', deviceId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('Device', deviceId));
  disconnectDevice(context, deviceId);
}

export async function signOutOtherDevices(context: UserContext): Promise<void> {
  const devices = await context.db
    .deleteFrom('devices')
    .where('userId', '=', context.userId)
    .where('id', '<>', context.deviceId)
    .returning('id')
    .execute();
  for (const { id } of devices) disconnectDevice(context, id);
}
