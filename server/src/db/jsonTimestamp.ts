import { sql, type RawBuilder } from 'kysely';

/** Formats a `timestamptz` like `Date.toISOString`, for JSON values, which skip pg's type parsers. */
export function formatJsonTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
