/** What a feature contributes to the server. */
import type { ServerContext } from '../context';
import type { Route } from '../http/route';
import type { Job } from '../jobs/job';
import type { SocketRoute } from '../realtime/socket-route';

export interface Feature {
  routes: Route[];
  jobs?: Job[];
  createSocketRoutes?(context: ServerContext): SocketRoute[];
}
