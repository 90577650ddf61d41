import { notificationEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import { refreshNotificationAudiences } from '../../realtime/subscriptions';
import type { Feature } from '../feature';
import { matchMembership } from '../members/enrollment';
import { memberships } from '../members/tables';
import { requireMember } from '../rooms/room-access';
import { getMemberRoom } from '../rooms/member-rooms';
import { cancelMails, fanOutMailsJob, mailNotificationJob } from './mail-jobs';
import { isMailEnabled, resolveUnsubscribeToken, setMailEnabled } from './mail-preference';
import { sendRemindersJob } from './reminder-job';
import { pushRegistrations } from './tables';
import { renderUnsubscribePage } from './unsubscribe-page';

export const notificationsFeature: Feature = {
  jobs: [sendRemindersJob, fanOutMailsJob, mailNotificationJob],
  routes: [
    defineRoute(notificationEndpoints.registerDevice, async (context, { caller, body }) => {
      const { rowCount } = await context.db
        .insert(pushRegistrations)
        .values({ sessionId: caller.sessionId, ...body })
        .onConflictDoNothing();
      if (rowCount) await refreshNotificationAudiences(context, caller.id);
    }),
    defineRoute(notificationEndpoints.setRoomMuted, async (context, { caller, params, body }) => {
      const { db } = context;
      await requireMember(db, caller.id, params.roomId);
      await db.update(memberships).set(body).where(matchMembership(params.roomId, caller.id));
      await refreshNotificationAudiences(context, caller.id);
      return getMemberRoom(db, caller.id, params.roomId);
    }),
    defineRoute(
      notificationEndpoints.markNotificationsSeen,
      async ({ db }, { caller, params, body }) => {
        await requireMember(db, caller.id, params.roomId);
        await cancelMails(db, caller.id, params.roomId, body.assignmentId);
      }
    ),
    defineRoute(notificationEndpoints.getMailPreference, async ({ db }, { caller }) => ({
      enabled: await isMailEnabled(db, caller.id),
    })),
    defineRoute(notificationEndpoints.setMailPreference, async ({ db }, { caller, body }) => {
      await setMailEnabled(db, caller.id, body.enabled);
      return body;
    }),
    defineRoute(notificationEndpoints.getUnsubscribePage, async (context, { query, http }) => {
      const user = await resolveUnsubscribeToken(context, query.token);
      return http.html(renderUnsubscribePage(user.language, 'confirm'));
    }),
    defineRoute(notificationEndpoints.unsubscribe, async (context, { query, http }) => {
      const user = await resolveUnsubscribeToken(context, query.token);
      await setMailEnabled(context.db, user.id, false);
      return http.html(renderUnsubscribePage(user.language, 'done'));
    }),
  ],
};
