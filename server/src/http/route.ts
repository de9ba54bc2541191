import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { MemberContext, ServerContext, UserContext } from '../context.js';

interface ContextByAccess {
  public: ServerContext;
  user: UserContext;
  member: MemberContext;
  editor: MemberContext;
  admin: MemberContext;
  owner: MemberContext;
}
export type AccessLevel = keyof ContextByAccess;

export interface Route<
  Access extends AccessLevel = AccessLevel,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path. Levels from `member` up require an `{orgId}` parameter. */
  path: string;
  operationId: string;
  access: Access;
  /** Refuses the route in a family org. */
  isHrFeature?: boolean;
  /** The resources that the route reads or changes. Clients use them as cache tags. */
  tags: string[];
  params?: Params;
  query?: Query;
  body?: Body;
  /** Documents a request body that the handler reads from the stream itself. */
  rawBody?: { contentType: string; schema: z.ZodType };
  /** With `contentType` the handler writes the response itself. */
  response:
    | { status: 200 | 201; schema: Result }
    | { status: 204 }
    | { status: 200 | 303; contentType: string };
  /**
   * A signed-in write runs in one transaction. This leaves transactions to the handler, for one
   * that waits on the network or must commit before it throws.
   */
  managesTransaction?: boolean;
  handler(
    context: ContextByAccess[Access],
    input: {
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
      request: Request;
      response: Response;
    },
  ): Promise<z.input<NoInfer<Result>>> | z.input<NoInfer<Result>>;
}

/** Declares a route. The declaration validates, authorizes, types the handler and documents it. */
export function defineRoute<
  Access extends AccessLevel,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(route: Route<Access, Params, Query, Body, Result>): Route {
  return route;
}
