import { randomBytes } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { MemberContext, ServerContext } from '../../context.js';
import { countRows } from '../../db/pagination.js';
import type { ScheduledJob } from '../../jobs/job.js';
import { hashSecret } from '../auth/hashing.js';
import { getWebsite } from './queries.js';
import type { WebsitePreview } from './schemas.js';
import { buildSitePath } from './slugs.js';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

/** The token is a query parameter, which the request log omits. */
export async function createWebsitePreview(context: MemberContext): Promise<WebsitePreview> {
  const { orgId, deviceId } = context;
  const { slug } = await getWebsite(context);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addMilliseconds(context.clock.now(), TOKEN_LIFETIME_MS);

  await context.db
    .insertInto('websitePreviewTokens')
    .values({ tokenHash: hashSecret(token), orgId, deviceId, expiresAt })
    .execute();
  return { path: `${buildSitePath(slug)}?previewToken=${token}`, expiresAt };
}

/** A token also stops working when its device signs out or its user is no longer an admin. */
export async function isPreviewTokenValid(
  { db, clock }: ServerContext,
  orgId: string,
  token: string,
): Promise<boolean> {
  const matchingTokens = db
    .selectFrom('websitePreviewTokens as tokens')
    .innerJoin('devices', 'devices.id', 'tokens.deviceId')
    .innerJoin('memberships', 'memberships.userId', 'devices.userId')
    .where('tokens.tokenHash', '=', hashSecret(token))
    .where('tokens.orgId', '=', orgId)
    .where('tokens.expiresAt', '>', clock.now().toISOString())
    .where((row) => row.and({ 'memberships.orgId': orgId, status: 'active', role: 'admin' }));
  return (await countRows(matchingTokens)) > 0;
}

export const deleteExpiredPreviewTokensJob: ScheduledJob = {
  name: 'delete_expired_preview_tokens',
  schedule: '25 * * * *',
  async handler({ db, clock }) {
    await db
      .deleteFrom('websitePreviewTokens')
      .where('expiresAt', '<=', clock.now().toISOString())
      .execute();
  },
};
