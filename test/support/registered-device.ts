/** A socket whose session is registered for notifications. */
import type { TestUser } from './builders';
import type { TestServer } from './test-server';

export async function connectRegisteredDevice(server: TestServer, user: TestUser) {
  await server.query(
    `insert into push_registrations (session_id, device_id, platform)
     select id, id, 'web' from sessions where user_id = $1`,
    [user.id]
  );
  const { flushEvents, listPayloads } = await user.connect();
  return {
    async listNotifications(kind: string) {
      await flushEvents();
      return listPayloads('notification:new').filter(notification => notification.kind === kind);
    },
  };
}
