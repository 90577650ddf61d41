/** Repairs what this node's sockets miss while Redis is unreachable. */
import type { ServerContext } from '../context';
import { startPeriodicTask, type PeriodicTask } from '../operations/periodic-task';
import type { SocketAuditor } from '../realtime/socket-auditor';
import type { RedisConnection } from './redis-connection';

const OUTAGE_AUDIT_INTERVAL_MS = 3000;

export function startOutageRecovery(
  { io, logger }: ServerContext,
  redis: RedisConnection,
  auditor: SocketAuditor
): PeriodicTask {
  redis.subscriberClient.on('ready', () => void auditor.auditAllSockets());
  // The other nodes have missed whatever this one could not publish.
  redis.commandClient.on('ready', () => io.serverSideEmit('node:reconnected'));
  io.on('node:reconnected', () => void auditor.auditAllSockets());

  return startPeriodicTask(logger, 'Redis outage audit', OUTAGE_AUDIT_INTERVAL_MS, async () => {
    if (!redis.isReady()) await auditor.auditAllSockets();
  });
}
