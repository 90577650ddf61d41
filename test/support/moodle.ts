/** Starts the Moodle stand-in for a test file, and builds classes that are linked to it. */
import { afterAll, afterEach } from 'vitest';
import {
  addAssignment,
  addCourse,
  addUser,
  SITE_DEFAULTS,
  startMoodleStandIn,
} from '../moodle-stand-in';
import { createClass } from './builders';
import { startServerForFile } from './vitest-server';

export async function startMoodleForFile() {
  const { site, close } = await startMoodleStandIn();
  afterEach(() => void Object.assign(site, SITE_DEFAULTS));
  afterAll(close);
  return site;
}

export function connectMoodle(user, { username, password } = user.moodle) {
  return user.put('/me/moodle', { username, password });
}

/** Everyone is connected, and has their Moodle user as `moodle`. Tests share these people. */
export async function startMoodleClassForFile(serverOptions = {}) {
  const site = await startMoodleForFile();
  const server = await startServerForFile({ ...serverOptions, settings: { MOODLE_URL: site.url } });
  const { teacher, student, classmate } = await createClass(server);
  for (const user of [teacher, student, classmate]) {
    user.moodle = addUser(site, { fullname: user.fullName });
    await connectMoodle(user);
  }

  /** A new course of these people with a room of its own, linked by the first `sync`. */
  async function createCourse(teacherRole = 'editingteacher') {
    const course = addCourse(site, 'Statistics', [
      [teacher.moodle, teacherRole],
      [student.moodle, 'student'],
      [classmate.moodle, 'student'],
    ]);
    const room = await teacher.post('/rooms', { title: 'Statistics', visibility: 'open' });
    const roomPath = `/rooms/${room.id}`;
    for (const user of [student, classmate]) await user.post(`${roomPath}/join`);
    server.addCleanup(() => teacher.delete(roomPath));
    const getLink = async () => (await teacher.get(`${roomPath}/moodle`)).link;
    const listAssignments = async (user = teacher) =>
      (await user.get(`${roomPath}/assignments`)).items;

    async function syncCourse() {
      if (await getLink()) await teacher.post(`${roomPath}/moodle/sync`);
      else await teacher.put(`${roomPath}/moodle`, { courseId: course.id });
      await server.waitForDueJobs();
      return getLink();
    }

    /** Adds an assignment in Moodle as `source`, imports it and publishes it. */
    async function publishAssignment(values = {}) {
      const source = addAssignment(site, course, values);
      await syncCourse();
      const { id } = (await listAssignments()).find(({ published }) => !published);
      await teacher.post(`${roomPath}/moodle/publish`, { assignmentIds: [id] });
      return { source, id, path: `/assignments/${id}` };
    }

    return {
      course,
      room,
      roomPath,
      getLink,
      listAssignments,
      sync: syncCourse,
      publishAssignment,
    };
  }

  return { site, server, teacher, student, classmate, createCourse };
}
