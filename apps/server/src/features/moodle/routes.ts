import { moodleAssignmentEndpoints, moodleEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { assertCanPublish } from '../rooms/room-access';
import { changeRoom } from '../rooms/room-change';
import { connectMoodle, findLaunchUrl, getMoodleAccount } from './connection';
import {
  createRoomFromCourse,
  getMoodleLink,
  linkCourse,
  listLinkableCourses,
  listOfferedRooms,
  unlinkCourse,
} from './course-links';
import { requestSync, syncCourseJob } from './course-sync';
import { handInJob, requestHandIn } from './hand-in-job';
import { getMoodleAssignment } from './hand-in-queries';
import { publishImports, publishUndatedImport } from './import-publishing';
import { previewMarks, queueMarks, sendMarksJob } from './mark-transfer';
import { listMaterials, serveMaterial } from './materials';
import { announceMoodleChange } from './moodle-access';
import { deleteMoodleAccount } from './moodle-deletion';
import { scheduledWorkJob } from './scheduled-work';

const endpoints = { ...moodleEndpoints, ...moodleAssignmentEndpoints };

export const moodleFeature: Feature = {
  jobs: [scheduledWorkJob, syncCourseJob, handInJob, sendMarksJob],
  routes: [
    defineRoute(endpoints.getMoodleAccount, (context, { caller }) =>
      getMoodleAccount(context, caller.id)
    ),
    defineRoute(endpoints.connectMoodle, (context, { caller, body }) =>
      connectMoodle(context, caller, body)
    ),
    defineRoute(endpoints.disconnectMoodle, async (context, { caller }) => {
      await deleteMoodleAccount(context.db, caller.id);
      announceMoodleChange(context, caller.id);
    }),
    defineRoute(endpoints.getMoodleLaunchUrl, async (context, { caller }) => ({
      url: await findLaunchUrl(context, caller),
    })),
    defineRoute(endpoints.listMoodleCourses, async (context, { caller }) => {
      const courses = await listLinkableCourses(context, caller.id);
      return { items: courses.map(({ id, name }) => ({ id: String(id), name })) };
    }),
    defineRoute(endpoints.listOfferedRooms, async (context, { caller }) => ({
      items: await listOfferedRooms(context, caller.id),
    })),
    defineRoute(endpoints.createRoomFromCourse, (context, { caller, body }) =>
      createRoomFromCourse(context, caller, body.courseId)
    ),
    defineRoute(endpoints.getMoodleLink, async (context, { caller, params }) => ({
      link: await getMoodleLink(context, caller.id, params.roomId),
    })),
    defineRoute(endpoints.linkCourse, (context, { caller, params, body }) =>
      linkCourse(context, caller.id, params.roomId, body.courseId)
    ),
    defineRoute(endpoints.unlinkCourse, (context, { caller, params }) =>
      unlinkCourse(context, caller.id, params.roomId)
    ),
    defineRoute(endpoints.syncCourse, (context, { caller, params }) =>
      changeRoom(context, caller.id, params.roomId, (change, access) => {
        assertCanPublish(access);
        return requestSync(change, access.room);
      })
    ),
    defineRoute(endpoints.listMaterials, async (context, { caller, params }) => ({
      items: await listMaterials(context, caller.id, params.roomId),
    })),
    defineRoute(endpoints.downloadMaterial, (context, { caller, params, query, http }) =>
      serveMaterial(context, http, caller.id, { ...params, ...query })
    ),
    defineRoute(endpoints.publishImports, (context, { caller, params, body }) =>
      publishImports(context, caller.id, params.roomId, body.assignmentIds)
    ),
    defineRoute(endpoints.publishUndatedImport, (context, { caller, params, body }) =>
      publishUndatedImport(context, caller.id, params, body.deadline)
    ),
    defineRoute(endpoints.getMoodleAssignment, async (context, { caller, params }) => ({
      assignment: await getMoodleAssignment(context, caller.id, params.assignmentId),
    })),
    defineRoute(endpoints.requestHandIn, (context, { caller, params, body }) =>
      requestHandIn(context, { ...params, studentId: caller.id }, body)
    ),
    defineRoute(endpoints.previewMarks, (context, { caller, params }) =>
      previewMarks(context, caller.id, params.assignmentId)
    ),
    defineRoute(endpoints.sendMarks, (context, { caller, params, body }) =>
      queueMarks(context, caller.id, params.assignmentId, body)
    ),
  ],
};
