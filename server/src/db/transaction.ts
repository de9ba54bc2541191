import type { ServerContext } from '../context.js';

/** Runs `operation` in a transaction, or in the current one when `context` already has one. */
export async function runInTransaction<Context extends ServerContext, Result>(
  context: Context,
  operation: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return operation(context);

  const callbacks: (() => void)[] = [];
  function runAfterCommit(callback: () => void): void {
    callbacks.push(callback);
  }

  const result = await context.db
    .transaction()
    .execute((db) => operation({ ...context, db, runAfterCommit }));
  for (const callback of callbacks) callback();
  return result;
}
