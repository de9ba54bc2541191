import { randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS, type Clock } from '../../clock.js';
import type { ServerContext, UserContext } from '../../context.js';
import type { DevicePlatform } from '../../db/generated.js';
import { UnauthorizedError } from '../../http/errors.js';
import { hashSecret } from './hashing.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_SEEN_RESOLUTION_MS = 5 * MINUTE_MS;

/** Creates a device record and returns the bearer token that it owns. */
export async function createSessionToken(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  device: { userId: string; name: string; platform: DevicePlatform },
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const now = clock.now();
  await db
    .insertInto('devices')
    .values({ ...device, tokenHash: hashSecret(token), createdAt: now, lastSeenAt: now })
    .execute();
  return token;
}

export async function authenticateToken(
  context: ServerContext,
  token: unknown,
): Promise<UserContext> {
  if (typeof token !== 'string') throw new UnauthorizedError();

  const { db, clock } = context;
  const now = clock.now();
  const device = await db
    .selectFrom('devices')
    .select(['id', 'userId', 'lastSeenAt'])
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
  if (!device) throw new UnauthorizedError();

  const idleMs = now.getTime() - Date.parse(device.lastSeenAt);
  if (idleMs >= IDLE_TIMEOUT_MS) throw new UnauthorizedError('token_expired');
  if (idleMs > LAST_SEEN_RESOLUTION_MS) {
    await db.updateTable('devices').set({ lastSeenAt: now }).where('id', '=', device.id).execute();
  }
  return { ...context, userId: device.userId, deviceId: device.id };
}

/** A token last used at or before this time has expired. */
export function getExpiryCutoff(clock: Clock): string {
  return addMilliseconds(clock.now(), -IDLE_TIMEOUT_MS);
}

/** The rows stay: the app keeps unsent edits after `token_expired`, but not after a revocation. */
export async function clearExpiredPushTokens({ db, clock }: ServerContext): Promise<void> {
  await db
    .updateTable('devices')
    .set({ pushToken: null })
    .where('pushToken', 'is not', null)
    .where('lastSeenAt', '<=', getExpiryCutoff(clock))
    .execute();
}
