import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { InvalidFieldError } from '../http/errors.js';
import type { Page, PageQuery } from '../http/schemas.js';
import { iterateInTimeSlices } from '../timeSlices.js';

/** A page is parsed in one step, which blocks the event loop. */
const ITERATION_PAGE_SIZE = 200;

export interface PageOrder {
  /** Columns or expressions that are never null and, taken together, unique. */
  keys: (string | Expression<unknown>)[];
  direction: 'asc' | 'desc';
}

function decodeCursor(cursor: string, keyCount: number): string[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(keyCount).parse(values);
  } catch {
    throw new InvalidFieldError('cursor', 'invalid_cursor', 'Expected a nextCursor of this list');
  }
}

/** Executes `query` for one keyset page. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  { keys, direction }: PageOrder,
): Promise<Page<Row>> {
  const expressions = keys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  const keyTexts = expressions.map((expression) => sql`(${expression})::text`);

  let pageQuery = query
    .select(sql`json_build_array(${sql.join(keyTexts)})::text`.as('cursorJson'))
    .$castTo<Row & { cursorJson: string }>()
    .limit(limit + 1);
  for (const expression of expressions) pageQuery = pageQuery.orderBy(expression, direction);

  if (cursor) {
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    const values = sql.join(decodeCursor(cursor, keys.length));
    pageQuery = pageQuery.where(sql<boolean>`(${sql.join(expressions)}) ${operator} (${values})`);
  }

  const rows = await pageQuery.execute();
  const cursorJson = rows.length > limit ? rows[limit - 1]?.cursorJson : undefined;
  return {
    items: rows.slice(0, limit).map((row) => ({ ...row, cursorJson: undefined })),
    nextCursor: cursorJson ? Buffer.from(cursorJson).toString('base64url') : null,
  };
}

/** Yields the items of every page and holds one page in memory. */
export async function* iteratePages<Item>(
  limit: number,
  loadPage: (pageQuery: PageQuery) => Promise<Page<Item>>,
): AsyncIterable<Item> {
  let cursor: string | undefined;
  do {
    const page = await loadPage({ cursor, limit });
    yield* iterateInTimeSlices(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export function iterateRows<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  order: PageOrder,
): AsyncIterable<Row> {
  return iteratePages(ITERATION_PAGE_SIZE, (pageQuery) => fetchPage(query, pageQuery, order));
}

/** Counts the rows that `query` matches, ignoring what it selects. */
export async function countRows<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
): Promise<number> {
  const { rowCount } = await query
    .clearSelect()
    .select(sql`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}
