import { changeEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { listChanges } from './room-changes';

export const changesFeature: Feature = {
  routes: [
    defineRoute(changeEndpoints.listChanges, ({ db }, { caller, params, query }) =>
      listChanges(db, caller.id, params.roomId, query.since)
    ),
  ],
};
