import type { ColumnType } from 'kysely';

/** A `timestamptz` column. It is read as an ISO 8601 string, the form that the API returns. */
export type IsoTimestamp = ColumnType<string, Date | string, Date | string>;
