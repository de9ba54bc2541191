import { sql, type RawBuilder } from 'kysely';

/** Tests whether `column`, which holds `normalize_search_text` output, contains `searchText`. */
export function matchesSearchText(column: string, searchText: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} like build_search_pattern(${searchText})`;
}

/** Like `in`, but takes one parameter and accepts an empty list. */
export function matchesAnyId(column: string, ids: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}
