/** Gives each request an id, and records it in the log and the metrics when it ends. */
import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { healthEndpoints } from '@halaqa/contract';
import type { Metrics } from '../operations/metrics';
import type { HttpEnvironment } from './route';

export function trackRequests(
  logger: Logger,
  metrics: Metrics
): MiddlewareHandler<HttpEnvironment> {
  return async (http, next) => {
    const { outgoing } = http.env;
    const { method } = http.req;
    const requestId = randomUUID();
    const stopTimer = metrics.httpRequestDuration.startTimer();
    http.set('requestId', requestId);
    outgoing.setHeader('X-Request-Id', requestId);
    await next();

    function recordRequest(): void {
      // The route's pattern stands for the URL, which may hold a search text or a join code.
      const route = routePath(http);
      const status = outgoing.headersSent ? outgoing.statusCode : http.res.status;
      const labels = { method, route, status };
      const durationMs = Math.round(stopTimer(labels) * 1000);
      const level = route === healthEndpoints.getHealth.path ? 'debug' : 'info';
      logger[level]({ requestId, userId: http.get('userId'), ...labels, durationMs }, 'Request');
    }
    if (outgoing.destroyed) recordRequest();
    else outgoing.once('close', recordRequest);
  };
}
