import { reportEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { limitMessageAction, toMessageRequest } from '../messages/message-request';
import { requireOwner } from '../rooms/room-access';
import { dismissReports, listReports, reportMessage } from './report-service';

export const reportsFeature: Feature = {
  routes: [
    defineRoute(reportEndpoints.reportMessage, async (context, request) =>
      reportMessage(context, await limitMessageAction(context, request))
    ),
    defineRoute(reportEndpoints.dismissReports, (context, request) =>
      dismissReports(context, toMessageRequest(request))
    ),
    defineRoute(reportEndpoints.listReports, async ({ db }, { caller, params }) => ({
      items: await listReports(db, await requireOwner(db, caller.id, params.roomId)),
    })),
  ],
};
