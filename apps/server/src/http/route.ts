/** Binds a handler to an endpoint of the contract. */
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type * as z from 'zod';
import type { Endpoint, PathParams } from '@halaqa/contract';
import type { ServerContext } from '../context';
import type { Caller } from '../features/accounts/authentication';

export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { requestId: string; userId?: string };
}

export type HttpContext = Context<HttpEnvironment>;

/** The authenticated and validated request. */
export interface RouteRequest<E extends Endpoint> {
  caller: E extends { auth: 'none' } ? undefined : Caller;
  params: PathParams<E>;
  query: E extends { query: z.ZodType } ? z.output<E['query']> : undefined;
  body: E extends { body: z.ZodType } ? z.output<E['body']> : undefined;
  http: HttpContext;
}

type RouteResult<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : Response | void;

export interface Route {
  endpoint: Endpoint;
  handle(
    context: ServerContext,
    request: Record<keyof RouteRequest<Endpoint>, unknown>
  ): Promise<unknown>;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (context: ServerContext, request: RouteRequest<E>) => Promise<RouteResult<E>>
): Route {
  return { endpoint, handle };
}
