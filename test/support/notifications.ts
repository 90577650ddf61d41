/** Registers devices, sends alerts and releases delayed mail, for notification tests. */
import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { TestUser } from './builders';
import type { TestServer } from './test-server';

/** Connects before it registers, as the apps may. */
export async function connectNotifiedSocket(user: TestUser) {
  const socket = await user.connect();
  await user.post('/push/register', { deviceId: randomUUID(), platform: 'android' });
  return {
    ...socket,
    async listNotifications(kind?: string) {
      await socket.flushEvents();
      return socket.listPayloads('notification:new').filter(item => !kind || item.kind === kind);
    },
  };
}

export async function waitForRegistration(server: TestServer, user: TestUser) {
  const query =
    'select from push_registrations join sessions on sessions.id = session_id where user_id = $1';
  while ((await server.query(query, [user.id])).length === 0) await waitForTimeout(25);
}

export function sendAlert(teacher: TestUser, roomId: string, fields = {}) {
  const body = { clientId: randomUUID(), preset: 'deadline_reminder', ...fields };
  return teacher.post(`/rooms/${roomId}/alerts`, body);
}

/** Skips the delay of every pending notification mail, and waits until they are handled. */
export async function releaseDelayedMails(server: TestServer) {
  await server.query(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at := now()), pg_notify('jobs:insert', '{"count":8}')
     from graphile_worker.jobs where task_identifier = 'fan_out_notification_mails'`
  );
  await server.waitForDueJobs();
}
