import type http from 'node:http';
import express from 'express';
import { z } from 'zod';
import type { ServerContext } from '../src/context.js';
import { createSessionToken } from '../src/modules/auth/sessions.js';
import { findOrCreateUser } from '../src/modules/users/service.js';
import type { AdjustableClock } from './adjustableClock.js';

/** Serves the controls that dev/README.md describes, on loopback only. */
export function startControlServer(
  context: ServerContext,
  clock: AdjustableClock,
  port: number,
): http.Server {
  const app = express();
  app.put('/clock', (request, response) => {
    clock.setTime(z.coerce.date().default(new Date()).parse(request.query.now));
    response.json({ now: clock.now() });
  });
  app.post('/sessions', async (request, response) => {
    const email = z.email().endsWith('@example.com').parse(request.query.email);
    const user = await findOrCreateUser(context, { type: 'email', value: email }, 'en');
    const token = await createSessionToken(context, {
      userId: user.id,
      name: 'iPhone 17',
      platform: 'ios',
    });
    response.json({ ...user, token });
  });
  return app.listen(port, '127.0.0.1');
}
