import { randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { BadRequestError, HttpError, TooManyRequestsError } from '../../http/errors.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import type { Language } from '../../language.js';
import { hashSecret } from './hashing.js';
import type { Identifier } from './identifiers.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const LOCK_DURATION_MS = 10 * MINUTE_MS;
const MAX_FAILURE_COUNT = 5;
const IDENTIFIER_LIMIT: RateLimit = {
  name: 'codes_per_identifier',
  maxCount: 5,
  windowSeconds: 600,
};
const ADDRESS_LIMIT: RateLimit = { name: 'codes_per_address', maxCount: 300, windowSeconds: 600 };

export function generateRandomSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

function hashCode(identifier: Identifier, code: string): string {
  return hashSecret(`${identifier.value}:${code}`);
}

function createLockedError(remainingMs: number): HttpError {
  const detail = `The identifier is locked after ${MAX_FAILURE_COUNT} wrong codes`;
  return new TooManyRequestsError('identifier_locked', detail, remainingMs);
}

function requireUnlocked(lockedUntil: string | null | undefined, now: Date): void {
  const remainingMs = lockedUntil ? Date.parse(lockedUntil) - now.getTime() : 0;
  if (remainingMs > 0) throw createLockedError(remainingMs);
}

function deliverCode(
  { mailer, smsGateway }: ServerContext,
  identifier: Identifier,
  code: string,
  language: Language,
): Promise<void> {
  const subject = { en: 'Your Teamhall code', zh: 'Teamhall 验证码' }[language];
  const text = {
    en: `${code} is your Teamhall code. It is valid for 10 minutes. If you didn't ask for it, ignore this message.`,
    zh: `您的 Teamhall 验证码是 ${code}，10 分钟内有效。如非本人操作，请忽略此消息。`,
  }[language];

  if (identifier.type === 'email') return mailer.send({ to: identifier.value, subject, text });
  if (smsGateway) return smsGateway.send(identifier.value, text);
  throw new BadRequestError('phone_sign_in_unavailable', 'SMS_WEBHOOK_URL is not configured');
}

export async function sendSignInCode(
  context: ServerContext,
  identifier: Identifier,
  { language, clientAddress }: { language: Language; clientAddress: string },
): Promise<void> {
  const challenge = await context.db
    .selectFrom('signInChallenges')
    .select('lockedUntil')
    .where('identifier', '=', identifier.value)
    .executeTakeFirst();
  requireUnlocked(challenge?.lockedUntil, context.clock.now());
  await context.rateLimiter.consumeAttempt(ADDRESS_LIMIT, clientAddress);
  await context.rateLimiter.consumeAttempt(IDENTIFIER_LIMIT, identifier.value);

  // Delivery comes first, so that a failure leaves the previous code valid.
  const code = context.generateSignInCode(identifier.value);
  await deliverCode(context, identifier, code, language).catch(async (error: unknown) => {
    context.logger.error({ error }, 'Sign-in code delivery failed');
    await context.rateLimiter.refundAttempt(IDENTIFIER_LIMIT, identifier.value);
    const detail = `The ${identifier.type} gateway did not accept the code`;
    throw new HttpError({ status: 503, code: 'code_delivery_failed', detail });
  });

  const codeColumns = {
    codeHash: hashCode(identifier, code),
    expiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MS),
  };
  await context.db
    .insertInto('signInChallenges')
    .values({ identifier: identifier.value, ...codeColumns })
    .onConflict((conflict) => conflict.column('identifier').doUpdateSet(codeColumns))
    .execute();
}

/** Returns the refusal instead of throwing it, so that the failure count is committed. */
async function recordCodeAttempt(
  { db, clock }: ServerContext,
  identifier: Identifier,
  code: string,
): Promise<HttpError | null> {
  const now = clock.now();
  // The row lock makes parallel attempts count one by one.
  const challenge = await db
    .selectFrom('signInChallenges')
    .selectAll()
    .where('identifier', '=', identifier.value)
    .forUpdate()
    .executeTakeFirst();
  requireUnlocked(challenge?.lockedUntil, now);
  if (!challenge?.codeHash || new Date(challenge.expiresAt) <= now) {
    return new BadRequestError('code_expired', 'The identifier has no unused, unexpired code');
  }

  const update = db.updateTable('signInChallenges').where('identifier', '=', identifier.value);
  if (challenge.codeHash === hashCode(identifier, code)) {
    await update.set({ codeHash: null, failureCount: 0 }).execute();
    return null;
  }

  const failureCount = challenge.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) {
    await update.set({ failureCount }).execute();
    return new BadRequestError('code_invalid', 'code does not match the code that was sent');
  }

  const lockedUntil = addMilliseconds(now, LOCK_DURATION_MS);
  await update.set({ codeHash: null, failureCount: 0, lockedUntil }).execute();
  return createLockedError(LOCK_DURATION_MS);
}

/** Uses up a correct code and throws for any other. Call it outside of a transaction. */
export async function consumeSignInCode(
  context: ServerContext,
  identifier: Identifier,
  code: string,
): Promise<void> {
  const refusal = await runInTransaction(context, (transactionContext) =>
    recordCodeAttempt(transactionContext, identifier, code),
  );
  if (refusal) throw refusal;
}

export async function deleteChallenges(
  { db }: ServerContext,
  identifiers: string[],
): Promise<void> {
  await db.deleteFrom('signInChallenges').where('identifier', 'in', identifiers).execute();
}

export async function deleteExpiredChallenges({ db, clock }: ServerContext): Promise<void> {
  await db
    .deleteFrom('signInChallenges')
    .where('expiresAt', '<', addMilliseconds(clock.now(), -DAY_MS))
    .execute();
}
