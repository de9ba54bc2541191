import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { UserContext } from '../../context.js';
import type { ScheduledJob } from '../../jobs/job.js';
import { deleteMediaFiles } from './storage.js';

const RETENTION_MS = 30 * DAY_MS;
const IS_UNREFERENCED = sql<boolean>`not exists (select from media_references where media_id = media.id)`;

/** Makes the next clean-up delete the caller's unreferenced uploads that belong to no org. */
export async function expirePersonalMedia({ db, clock, userId }: UserContext): Promise<void> {
  await db
    .updateTable('media')
    .set({ unreferencedSince: addMilliseconds(clock.now(), -RETENTION_MS) })
    .where('uploaderId', '=', userId)
    .where('orgId', 'is', null)
    .where(IS_UNREFERENCED)
    .execute();
}

export const deleteUnreferencedMediaJob: ScheduledJob = {
  name: 'delete_unreferenced_media',
  schedule: '30 3 * * *',
  async handler({ db, clock, config }) {
    await db
      .updateTable('media')
      .set({ unreferencedSince: clock.now() })
      .where('unreferencedSince', 'is', null)
      .where(IS_UNREFERENCED)
      .execute();

    const deletedRows = await db
      .deleteFrom('media')
      .where('unreferencedSince', '<=', addMilliseconds(clock.now(), -RETENTION_MS))
      .where(IS_UNREFERENCED)
      .returning('storageKey')
      .execute();
    for (const { storageKey } of deletedRows) await deleteMediaFiles(config, storageKey);
  },
};
