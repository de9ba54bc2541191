import { z } from 'zod';

const fieldErrorSchema = z
  .object({ field: z.string(), code: z.string(), detail: z.string() })
  .meta({ id: 'FieldError' });

export const problemSchema = z
  .object({
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
    retryAfterSeconds: z.int().optional(),
    params: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .meta({ description: 'Values for the message that a client shows for `code`.' }),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;

export class HttpError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
  }
}

export class BadRequestError extends HttpError {
  constructor(code: string, detail: string, params?: Problem['params']) {
    super({ status: 400, code, detail, params });
  }
}

export class InvalidFieldError extends HttpError {
  constructor(field: string, code: string, detail: string) {
    super({ status: 400, code, detail: `${field}: ${detail}`, errors: [{ field, code, detail }] });
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: 'unauthorized' | 'token_expired' = 'unauthorized') {
    super({ status: 401, code, detail: 'Expected a valid bearer token' });
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: string, detail: string) {
    super({ status: 403, code, detail });
  }
}

export class NotFoundError extends HttpError {
  constructor(recordType: string, id: string) {
    super({ status: 404, code: 'not_found', detail: `${recordType} ${id} was not found` });
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, detail: string, params?: Problem['params']) {
    super({ status: 409, code, detail, params });
  }
}

export class TooManyRequestsError extends HttpError {
  constructor(code: string, detail: string, retryAfterMs: number) {
    super({ status: 429, code, detail, retryAfterSeconds: Math.ceil(retryAfterMs / 1000) });
  }
}

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Parses client input, and turns a mismatch into a 400 response with one error per field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const errors = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ field: issue.path.join('.'), code: issue.code, detail: issue.message }));
  throw new HttpError({
    status: 400,
    code: 'validation_failed',
    detail: errors.map((error) => `${error.field}: ${error.detail}`).join('; '),
    errors,
  });
}
