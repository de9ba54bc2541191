import type { ServerContext } from '../context.js';
import type { ResourceChange } from './events.js';

/** Tells `userIds`, who must be allowed to read the record, to fetch it again after commit. */
export function publishResourceChange(
  context: ServerContext,
  userIds: string[],
  change: ResourceChange,
): void {
  context.runAfterCommit(() => context.publisher.emitToUsers(userIds, 'resource:changed', change));
}
