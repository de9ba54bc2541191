import { sql, type RawBuilder } from 'kysely';
import type { UserSummary } from './schemas.js';

const SUMMARY_JSON = sql`
  json_build_object('id', summary.id, 'displayName', summary.display_name, 'avatarUrl', summary.avatar_url)
`;

/** Selects the user whose id is in `idColumn`. */
export function selectUserSummary(idColumn: string): RawBuilder<UserSummary> {
  return sql`(select ${SUMMARY_JSON} from users as summary where summary.id = ${sql.ref(idColumn)})`;
}

/** Selects the users whose ids are in the `uuid[]` column `idsColumn`, in that order. */
export function selectUserSummaries(idsColumn: string): RawBuilder<UserSummary[]> {
  const ids = sql.ref(idsColumn);
  return sql`(
    select coalesce(json_agg(${SUMMARY_JSON} order by array_position(${ids}, summary.id)), '[]')
    from users as summary
    where cardinality(${ids}) > 0 and summary.id = any(${ids})
  )`;
}
