/** Prometheus metrics, served on their own port so that the public one never exposes them. */
import { Hono } from 'hono';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { RedisConnection } from '../cluster/redis-connection';
import type { ServerContext } from '../context';
import { createHttpServer } from '../http/http-server';

export interface Metrics {
  httpRequestDuration: Histogram<'method' | 'route' | 'status'>;
  socketEventDuration: Histogram<'event' | 'result'>;
  close(): Promise<void>;
}

function registerGauges(registry: Registry, context: ServerContext, redis?: RedisConnection): void {
  const pool = context.db.$client;

  function addGauge(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      name: `halaqa_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  }

  /** Yields NaN while the database is down, so that the other metrics are still served. */
  function countJobs(condition: string): Promise<number> {
    return pool
      .query<{ count: string }>(`select count(*) from graphile_worker.jobs where ${condition}`)
      .then(({ rows }) => Number(rows[0]?.count))
      .catch(() => NaN);
  }

  addGauge('sockets', 'Sockets connected to this node', () => context.io.sockets.sockets.size);
  addGauge('database_connections', 'Connections in the pool', () => pool.totalCount);
  addGauge('database_idle_connections', 'Idle connections in the pool', () => pool.idleCount);
  addGauge('database_waiting_queries', 'Queries without a connection', () => pool.waitingCount);
  addGauge('jobs_due', 'Jobs that wait for a worker', () =>
    countJobs('run_at <= now() and locked_at is null and attempts < max_attempts')
  );
  addGauge('jobs_retrying', 'Jobs that failed and will run again', () =>
    countJobs('last_error is not null and attempts < max_attempts')
  );
  if (redis) addGauge('redis_up', 'Whether Redis is connected', () => Number(redis.isReady()));
}

export async function startMetrics(
  context: ServerContext,
  redis?: RedisConnection
): Promise<Metrics> {
  const registry = new Registry();
  const histograms = {
    httpRequestDuration: new Histogram({
      name: 'halaqa_http_request_duration_seconds',
      help: 'Time from an HTTP request to the end of its response',
      labelNames: ['method', 'route', 'status'],
      registers: [registry],
    }),
    socketEventDuration: new Histogram({
      name: 'halaqa_socket_event_duration_seconds',
      help: 'Time from a socket event to its ack',
      labelNames: ['event', 'result'],
      registers: [registry],
    }),
  };
  const { METRICS_HOST, METRICS_PORT } = context.settings;
  if (METRICS_PORT === undefined) return { ...histograms, close: () => Promise.resolve() };

  collectDefaultMetrics({ register: registry });
  registerGauges(registry, context, redis);
  const app = new Hono().get('/metrics', async http =>
    http.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType })
  );
  const server = createHttpServer(app.fetch);
  const url = await server.listen(METRICS_HOST, METRICS_PORT);
  context.logger.info({ url }, 'Metrics are served');
  return { ...histograms, close: () => server.close() };
}
