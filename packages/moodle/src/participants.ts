/** Lists the students of a course and of an assignment, with a teacher's session. */
import * as z from 'zod';
import { catchRefusal } from './errors';
import { callFunction, type MoodleSession } from './transport';

const PAGE_SIZE = 500;
const MAX_ROSTER_SIZE = 20_000;

const UserSchema = z.object({ id: z.number(), email: z.string().optional() });

export interface Roster {
  users: z.infer<typeof UserSchema>[];
  /** If false, `users` also holds teachers and suspended enrolments. */
  hasOnlyActiveStudents: boolean;
}

async function listEnrolledUsers(
  session: MoodleSession,
  courseId: number,
  filters: Record<string, string | number>
): Promise<Roster['users']> {
  const users: Roster['users'] = [];
  // A page carries no total, so only a page that is not full ends the list.
  for (let offset = 0; offset === users.length && offset < MAX_ROSTER_SIZE; offset += PAGE_SIZE) {
    const values = {
      ...filters,
      userfields: 'id,email',
      limitfrom: offset,
      limitnumber: PAGE_SIZE,
    };
    const options = Object.entries(values).map(([name, value]) => ({ name, value }));
    const params = { courseid: courseId, options };
    users.push(
      ...(await callFunction(session, 'core_enrol_get_enrolled_users', params, z.array(UserSchema)))
    );
  }
  return users;
}

export async function getRoster(session: MoodleSession, courseId: number): Promise<Roster> {
  // Non-editing teachers are refused `onlyactive`.
  const filters = { onlyactive: 1, withcapability: 'mod/assign:submit' };
  const students = await catchRefusal(listEnrolledUsers(session, courseId, filters));
  return {
    users: students ?? (await listEnrolledUsers(session, courseId, {})),
    hasOnlyActiveStudents: students !== null,
  };
}

/** Lists the active students whom the module's and its section's group restrictions admit. */
export async function listParticipantIds(
  session: MoodleSession,
  assignmentId: number
): Promise<number[]> {
  const participants = await callFunction(
    session,
    'mod_assign_list_participants',
    { assignid: assignmentId, groupid: 0, filter: '', onlyids: 1, includeenrolments: 0 },
    z.array(UserSchema)
  );
  return participants.map(({ id }) => id);
}
