import type { Request } from 'express';
import type { UserContext } from '../context.js';
import { runInTransaction } from '../db/transaction.js';
import { ConflictError, parseInput } from './errors.js';
import { nameSchema } from './schemas.js';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

async function storeIdempotencyKey(context: UserContext, key: string): Promise<void> {
  // A concurrent request with the same key waits here until the first one commits or rolls back.
  const insertedRow = await context.db
    .insertInto('idempotencyKeys')
    .values({ userId: context.userId, key, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!insertedRow) {
    throw new ConflictError('already_applied', `${IDEMPOTENCY_HEADER} "${key}" was already used`);
  }
}

/** Runs `write` in a transaction that also stores the request's idempotency key, if it has one. */
export function runIdempotentWrite<Context extends UserContext, Result>(
  context: Context,
  request: Request,
  write: (transactionContext: Context) => Promise<Result> | Result,
): Promise<Result> {
  const key = parseInput(nameSchema.optional(), request.get(IDEMPOTENCY_HEADER));

  return runInTransaction(context, async (transactionContext) => {
    if (key) await storeIdempotencyKey(transactionContext, key);
    return write(transactionContext);
  });
}
