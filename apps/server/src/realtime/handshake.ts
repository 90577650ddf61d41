/** Authenticates a new socket and subscribes it to its audiences. */
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../context';
import { createBatchLoader } from '../db/batch-loader';
import { verifyAccessToken } from '../features/accounts/access-tokens';
import { audiences } from './audiences';
import type { UserSocket } from './socket-route';
import { listNotificationAudiences, loadSubscriptions } from './subscriptions';

export function createHandshakeHandler(
  context: ServerContext
): (socket: UserSocket) => Promise<void> {
  const subscriptionLoader = createBatchLoader(async (sessionIds: readonly string[]) => {
    const subscriptions = await loadSubscriptions(context, sessionIds);
    return sessionIds.map(sessionId => subscriptions.get(sessionId));
  });

  return async socket => {
    const { userId, sessionId } = verifyAccessToken(context, socket.handshake.auth.token);
    const subscription = await subscriptionLoader.load(sessionId);
    if (!subscription) throw new ApiError('unauthorized');
    socket.data = { userId, sessionId };
    await socket.join([
      audiences.user(userId),
      audiences.session(sessionId),
      ...subscription.roomIds.map(audiences.members),
      ...listNotificationAudiences(subscription),
    ]);
  };
}
