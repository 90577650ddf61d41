/** The Hono app: authenticates and validates each request, then calls its route. */
import { Hono, type Handler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import {
  ApiError,
  createInvalidInputError,
  ERROR_CODE_HEADER,
  HTTP_STATUS_BY_ERROR_CODE,
  IdSchema,
  LIMITS,
  parseInput,
} from '@halaqa/contract';
import type { ServerContext } from '../context';
import { authenticateRequest } from '../features/accounts/authentication';
import type { Metrics } from '../operations/metrics';
import { serveBrowserApp } from './browser-app';
import type { DownloadAuditor } from './download-auditor';
import { convertToApiError } from './error-conversion';
import { sendJson } from './json-response';
import { buildOpenApiDocument } from './openapi';
import { trackRequests } from './request-tracking';
import type { HttpContext, HttpEnvironment, Route } from './route';

interface HttpAppOptions {
  routes: Route[];
  metrics: Metrics;
  downloadAuditor: DownloadAuditor;
  browserAppDirectory?: string;
}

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

function createHandler(
  context: ServerContext,
  route: Route,
  downloadAuditor: DownloadAuditor
): Handler<HttpEnvironment> {
  const { endpoint } = route;
  return async http => {
    const caller = await authenticateRequest(context, http, endpoint);
    http.set('userId', caller?.id);
    const request = {
      caller,
      params: parsePathParams(http),
      query: endpoint.query && parseInput(endpoint.query, readQuery(http)),
      body: endpoint.body && parseInput(endpoint.body, await readJsonBody(http)),
      http,
    };
    function checkAccess(): Promise<unknown> {
      http.req.raw = new Request(http.req.url, { method: 'HEAD' });
      return route.handle(context, request);
    }
    const result = await route.handle(context, request);
    const response = http.env.outgoing;
    // Only `sendFile` writes the headers before its route returns.
    if (caller && response.headersSent) {
      downloadAuditor.track({ sessionId: caller.sessionId, response, checkAccess });
    }
    if (endpoint.response) return sendJson(http, result);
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
  http.header(ERROR_CODE_HEADER, error.code);
  return http.json({ error: error.toPayload() }, HTTP_STATUS_BY_ERROR_CODE[error.code]);
}

export function createHttpApp(
  context: ServerContext,
  { routes, metrics, downloadAuditor, browserAppDirectory }: HttpAppOptions
): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();
  app.use(trackRequests(context.logger, metrics));
  app.use(secureHeaders({ strictTransportSecurity: false }));
  for (const route of routes) {
    const { method, path, body } = route.endpoint;
    if (body) app.on(method, path, limitJsonBody);
    app.on(method, path, createHandler(context, route, downloadAuditor));
  }
  let openApiDocument: object | undefined;
  app.get('/openapi.json', compress(), http => {
    const endpoints = routes.map(route => route.endpoint);
    openApiDocument ??= buildOpenApiDocument(endpoints, context.settings.PUBLIC_URL);
    return http.json(openApiDocument);
  });
  if (browserAppDirectory) serveBrowserApp(app, browserAppDirectory);
  app.notFound(http => respondWithError(http, new ApiError('not_found')));
  app.onError((error, http) => {
    const logFields = { requestId: http.get('requestId') };
    return respondWithError(http, convertToApiError(error, context.logger, logFields));
  });
  return app;
}
