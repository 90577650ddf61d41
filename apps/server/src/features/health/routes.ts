/** Liveness checks: over HTTP for load balancers and monitors, over the socket for clients. */
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { healthEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import { defineSocketRoute } from '../../realtime/socket-route';
import type { Feature } from '../feature';

export const healthFeature: Feature = {
  routes: [
    defineRoute(healthEndpoints.getHealth, async context => {
      await context.db.execute(sql`select 1`);
      return { ok: true };
    }),
  ],
  createSocketRoutes: () => [
    defineSocketRoute('connection:ping', z.unknown(), () => Promise.resolve({})),
  ],
};
