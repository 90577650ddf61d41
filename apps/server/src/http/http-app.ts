/** The Hono app: authenticates and validates each request, then calls its route. */
import { Hono, type Handler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import {
  ApiError,
  createInvalidInputError,
  HTTP_STATUS_BY_ERROR_CODE,
  IdSchema,
  LIMITS,
  parseInput,
} from '@halaqa/contract';
import type { ServerContext } from '../context';
import { authenticateRequest } from '../features/accounts/authentication';
import { serveBrowserApp } from './browser-app';
import { convertToApiError } from './error-conversion';
import type { HttpContext, HttpEnvironment, Route } from './route';

const limitJsonBody = bodyLimit({
  maxSize: LIMITS.maxJsonBytes,
  onError: () => {
    throw new ApiError('too_large');
  },
});

function parsePathParams(http: HttpContext): Record<string, string> {
  const entries = Object.entries(http.req.param()).map(([name, value]) => {
    const id = IdSchema.safeParse(value);
    if (!id.success) throw new ApiError('not_found');
    return [name, id.data] as const;
  });
  return Object.fromEntries(entries);
}

async function readJsonBody(http: HttpContext): Promise<unknown> {
  try {
    const text = await http.req.text();
    return text === '' ? undefined : JSON.parse(text);
  } catch {
    throw createInvalidInputError({ body: { reason: 'invalid' } });
  }
}

function createHandler(context: ServerContext, route: Route): Handler<HttpEnvironment> {
  const { endpoint } = route;
  return async http => {
    const result = await route.handle(context, {
      caller: await authenticateRequest(context, http, endpoint),
      params: parsePathParams(http),
      query: endpoint.query && parseInput(endpoint.query, readQuery(http)),
      body: endpoint.body && parseInput(endpoint.body, await readJsonBody(http)),
      http,
    });
    if (endpoint.response) return http.json(result, 200, { 'Cache-Control': 'no-store' });
    return (result as Response | undefined) ?? http.body(null, 204);
  };
}

/** An empty parameter, as in `?q=&cursor=`, counts as absent. */
function readQuery(http: HttpContext): Record<string, string> {
  return Object.fromEntries(Object.entries(http.req.query()).filter(([, value]) => value !== ''));
}

function respondWithError(http: HttpContext, error: ApiError): Response {
  if (error.retryAfterSec) http.header('Retry-After', String(error.retryAfterSec));
  http.header('Cache-Control', 'no-store');
  return http.json({ error: error.toPayload() }, HTTP_STATUS_BY_ERROR_CODE[error.code]);
}

export function createHttpApp(
  context: ServerContext,
  routes: Route[],
  browserAppDirectory?: string
): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();
  app.use(secureHeaders({ strictTransportSecurity: false }));
  for (const route of routes) {
    const { method, path, body, response } = route.endpoint;
    if (body) app.on(method, path, limitJsonBody);
    if (response && method === 'GET') app.on(method, path, compress());
    app.on(method, path, createHandler(context, route));
  }
  if (browserAppDirectory) serveBrowserApp(app, browserAppDirectory);
  app.notFound(http => respondWithError(http, new ApiError('not_found')));
  app.onError((error, http) => respondWithError(http, convertToApiError(error, context.logger)));
  return app;
}
