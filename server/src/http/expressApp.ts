import express, { Router, type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { ServerContext } from '../context.js';
import { authorizeRequest } from './authorization.js';
import { NotFoundError, parseInput } from './errors.js';
import { runIdempotentWrite } from './idempotency.js';
import { createErrorHandler } from './problems.js';
import type { Route } from './route.js';

const MAX_JSON_BYTES = 4 * 1024 * 1024;

async function runRoute(
  serverContext: ServerContext,
  route: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  function runHandler(context: ServerContext): unknown {
    return route.handler(context, {
      params: route.params ? parseInput(route.params, request.params) : {},
      query: route.query ? parseInput(route.query, request.query) : {},
      body: route.body && parseInput(route.body, request.body ?? {}),
      request,
      response,
    });
  }

  if (route.access === 'public') return runHandler(serverContext);

  const context = await authorizeRequest(serverContext, route, request);
  if (route.method === 'get' || route.managesTransaction) return runHandler(context);
  return runIdempotentWrite(context, request, runHandler);
}

function registerRoute(router: Router, context: ServerContext, route: Route): void {
  const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');

  router[route.method](expressPath, async (request, response) => {
    const result = await runRoute(context, route, request, response);
    if ('contentType' in route.response) return;

    response.status(route.response.status);
    // Parsing strips every field that the schema does not declare.
    if ('schema' in route.response) response.json(route.response.schema.parse(result));
    else response.end();
  });
}

export function createExpressApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.use(
    pinoHttp({
      logger: context.logger,
      wrapSerializers: false,
      // Headers hold tokens and query strings hold search text, so neither is logged.
      serializers: {
        req: ({ method, path }: Request) => ({ method, path }),
        res: ({ statusCode }: Response) => ({ statusCode }),
      },
    }),
  );
  app.use(helmet());
  app.use((_request, response, next) => {
    // Keeps responses out of the phone's HTTP cache, which sign-out cannot clear.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BYTES }));

  const router = Router();
  for (const route of context.modules.flatMap((module) => module.routes)) {
    registerRoute(router, context, route);
  }
  app.use(router);
  app.use((request) => {
    throw new NotFoundError('Route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
