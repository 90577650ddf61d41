import { markEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { returnMarks, saveDraftMark } from './mark-service';

export const marksFeature: Feature = {
  routes: [
    defineRoute(markEndpoints.saveMark, (context, { caller, params, body }) =>
      saveDraftMark(context, caller.id, params, body)
    ),
    defineRoute(markEndpoints.returnMarks, async (context, { caller, params, body }) => ({
      returnedCount: await returnMarks(context, caller.id, params.assignmentId, body.studentIds),
    })),
  ],
};
