import { changeEndpoints } from '@halaqa/contract';
import { readSnapshot } from '../../db/database';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { requireMember } from '../rooms/room-access';
import { listChanges } from './room-changes';

export const changesFeature: Feature = {
  routes: [
    defineRoute(changeEndpoints.listChanges, ({ db }, { caller, params, query }) =>
      readSnapshot(db, async tx =>
        listChanges(tx, await requireMember(tx, caller.id, params.roomId), query.since)
      )
    ),
  ],
};
