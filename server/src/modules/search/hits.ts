import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { fetchPage, type PageOrder } from '../../db/pagination.js';
import type { Page } from '../../http/schemas.js';
import { selectUserSummary } from '../users/queries.js';
import type { SearchResult, TypeSearchQuery } from './schemas.js';

/** Wide, because an offset in normalized text only approximates the offset in the original. */
const CONTEXT_LENGTH = 1000;

export interface SearchHit extends Pick<SearchResult, 'id' | 'person' | 'at'> {
  title: string;
  text: string;
  /** The record's link without its org prefix. */
  path: string;
}

interface HitColumns {
  title: RawBuilder<unknown>;
  text: RawBuilder<unknown>;
  path: RawBuilder<unknown>;
  personColumn?: string;
  at?: RawBuilder<unknown>;
  /** Defaults to the latest `at` first. */
  order?: PageOrder;
}

function selectTextAroundMatch(text: RawBuilder<unknown>, searchText: string): RawBuilder<string> {
  return sql`(
    select substr(
      value,
      strpos(normalize_search_text(value), normalize_search_text(${searchText})) - ${sql.lit(CONTEXT_LENGTH)},
      ${sql.lit(2 * CONTEXT_LENGTH)}
    )
    from coalesce(${text}, '') as value
  )`;
}

/** Fetches one page of the records that `matches` selects, as `columns` describe them. */
export function fetchHits<Tables, Table extends keyof Tables, Row>(
  matches: SelectQueryBuilder<Tables, Table, Row>,
  searchQuery: TypeSearchQuery,
  { title, text, path, personColumn, at = sql`null`, order }: HitColumns,
): Promise<Page<SearchHit>> {
  const query = matches
    .clearSelect()
    .select([
      sql`id`.as('id'),
      title.as('title'),
      selectTextAroundMatch(text, searchQuery.searchText).as('text'),
      (personColumn ? selectUserSummary(personColumn) : sql`null`).as('person'),
      at.as('at'),
      path.as('path'),
    ])
    .$castTo<SearchHit>();
  return fetchPage(query, searchQuery, order ?? { keys: [at, 'id'], direction: 'desc' });
}
