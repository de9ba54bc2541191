import { setImmediate } from 'node:timers/promises';
import type { SelectQueryBuilder } from 'kysely';
import { iterateRows, type PageOrder } from '../../db/pagination.js';

/** Short, because a chat message waits for one slice at each of its database round trips. */
const SLICE_DURATION_MS = 1;
/** A page is parsed in one step, so it must be small too. */
const PAGE_SIZE = 200;

/** Yields `items`, and lets the event loop run whenever the consumer has used up a time slice. */
export async function* iterateInTimeSlices<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncIterable<Item> {
  let sliceStartMs = performance.now();
  for await (const item of items) {
    yield item;
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await setImmediate();
    sliceStartMs = performance.now();
  }
}

export function iterateRowsInTimeSlices<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  order: PageOrder,
): AsyncIterable<Row> {
  return iterateInTimeSlices(iterateRows(query, order, PAGE_SIZE));
}
