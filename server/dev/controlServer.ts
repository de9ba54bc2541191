import type http from 'node:http';
import express from 'express';
import { z } from 'zod';
import type { AdjustableClock } from './adjustableClock.js';

/** Serves `PUT /clock?now=<ISO time>` on loopback. Without `now` it restores the real time. */
export function startControlServer(clock: AdjustableClock, port: number): http.Server {
  const app = express();
  app.put('/clock', (request, response) => {
    clock.setTime(z.coerce.date().default(new Date()).parse(request.query.now));
    response.json({ now: clock.now() });
  });
  return app.listen(port, '127.0.0.1');
}
