import { changeEndpoints, SyncRequestSchema } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import { defineSocketRoute } from '../../realtime/socket-route';
import type { Feature } from '../feature';
import { createAccountSync } from './account-sync';
import { listChanges } from './room-changes';

export const changesFeature: Feature = {
  routes: [
    defineRoute(changeEndpoints.listChanges, ({ db }, { caller, params, query }) =>
      listChanges(db, { userId: caller.id, roomId: params.roomId, since: query.since })
    ),
  ],
  createSocketRoutes({ db }) {
    const syncAccount = createAccountSync(db);
    return [
      defineSocketRoute('account:sync', SyncRequestSchema, (socket, { cursors }) =>
        syncAccount(socket.data.userId, cursors)
      ),
    ];
  },
};
