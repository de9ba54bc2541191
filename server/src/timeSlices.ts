import { setImmediate } from 'node:timers/promises';

/** Short, because a chat message waits for one slice at each of its database round trips. */
const SLICE_DURATION_MS = 1;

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
