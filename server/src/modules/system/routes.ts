import { sql } from 'kysely';
import { z } from 'zod';
import { HttpError } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';

export const systemRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    access: 'public',
    tags: [],
    response: { status: 200, schema: z.object({ status: z.string() }) },
    async handler({ db, logger }) {
      await sql`select 1`.execute(db).catch((error: unknown) => {
        logger.error({ error }, 'Health check failed');
        const detail = 'PostgreSQL did not answer';
        throw new HttpError({ status: 503, code: 'database_unavailable', detail });
      });
      return { status: 'ok' };
    },
  }),
];
