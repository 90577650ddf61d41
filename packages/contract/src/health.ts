/** The health check. */
import * as z from 'zod';
import { defineEndpoints } from './endpoint';

export const healthEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database respond',
    auth: 'none',
    response: z.object({ ok: z.boolean() }),
  },
});
