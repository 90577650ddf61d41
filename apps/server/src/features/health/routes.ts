/** Liveness checks: over HTTP for load balancers and monitors, over the socket for clients. */
import * as z from 'zod';
import { healthEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import { defineSocketRoute } from '../../realtime/socket-route';
import type { Feature } from '../feature';

const HEALTH_QUERY = { text: 'select 1', query_timeout: 5000 };

export const healthFeature: Feature = {
  routes: [
    defineRoute(healthEndpoints.getHealth, async context => {
      await context.db.$client.query(HEALTH_QUERY);
      return { ok: true };
    }),
  ],
  createSocketRoutes: () => [
    defineSocketRoute('connection:ping', z.unknown(), () => Promise.resolve({})),
  ],
};
