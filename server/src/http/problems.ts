import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import { HttpError, type Problem } from './errors.js';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const CHECK_VIOLATION = '23514';
const DATA_EXCEPTION_CLASS = '22';

/** The shape of the errors that Express and its body parsers raise for a bad request. */
const expressErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function convertDatabaseError({ code, message }: pg.DatabaseError): Problem | undefined {
  if (code === UNIQUE_VIOLATION) return { status: 409, code: 'already_exists', detail: message };
  if (code === FOREIGN_KEY_VIOLATION) {
    return { status: 409, code: 'reference_conflict', detail: message };
  }
  if (code === CHECK_VIOLATION || code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return { status: 400, code: 'validation_failed', detail: message };
  }
  return undefined;
}

function convertExpectedError(error: unknown): Problem | undefined {
  if (error instanceof HttpError) return error.problem;
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
  if (error instanceof Error && 'code' in error && error.code === 'ENOSPC') {
    return { status: 507, code: 'storage_full', detail: 'MEDIA_DIRECTORY has no free space' };
  }

  const { data: expressError } = expressErrorSchema.safeParse(error);
  if (!expressError) return undefined;
  if (expressError.limit) {
    const detail = `The request body exceeds ${expressError.limit} bytes`;
    return { status: 413, code: 'body_too_large', detail };
  }
  return { status: expressError.status, code: 'invalid_request', detail: expressError.message };
}

/** Converts any thrown value to a response. An unexpected error is logged and not disclosed. */
export function convertErrorToProblem(error: unknown, logger: Logger): Problem {
  const problem = convertExpectedError(error);
  if (problem) return problem;

  logger.error({ error }, 'Unexpected error');
  return { status: 500, code: 'internal_error', detail: 'The server log has the cause' };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const problem = convertErrorToProblem(error, logger);
    if (problem.retryAfterSeconds) response.set('Retry-After', String(problem.retryAfterSeconds));
    response.status(problem.status).set('Cache-Control', 'no-store');
    response.type('application/problem+json').json(problem);
  };
}
