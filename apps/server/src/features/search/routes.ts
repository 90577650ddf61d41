import { searchEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { requireMember } from '../rooms/room-access';
import { indexMessagesJob } from './indexing-job';
import { listSharedFiles, searchMessages } from './message-search';

export const searchFeature: Feature = {
  jobs: [indexMessagesJob],
  routes: [
    defineRoute(searchEndpoints.searchMessages, async ({ db }, { caller, params, query }) =>
      searchMessages(db, await requireMember(db, caller.id, params.roomId), query)
    ),
    defineRoute(searchEndpoints.listSharedFiles, async ({ db }, { caller, params, query }) =>
      listSharedFiles(db, await requireMember(db, caller.id, params.roomId), query)
    ),
  ],
};
