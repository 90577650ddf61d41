/** Lists a user's courses. */
import * as z from 'zod';
import { FlagSchema } from './fields';
import { convertToName, RAW_TEXT_PARAMS } from './text';
import { callFunction, type MoodleSession } from './transport';

export interface Course {
  id: number;
  name: string;
  url: string;
  /** Teachers also receive the courses that are hidden from students. */
  isVisible: boolean;
}

export async function listEnrolledCourses(
  session: MoodleSession,
  userId: number
): Promise<Course[]> {
  const courses = await callFunction(
    session,
    'core_enrol_get_users_courses',
    { userid: userId, ...RAW_TEXT_PARAMS },
    z.array(z.object({ id: z.number(), fullname: z.string(), visible: FlagSchema }))
  );
  return courses.map(({ id, fullname, visible }) => ({
    id,
    name: convertToName(fullname, session.language),
    url: `${session.url}/course/view.php?id=${id}`,
    isVisible: visible,
  }));
}

/** A course list carries no role, so a search by capability finds where the user may grade. */
export async function listTaughtCourses(session: MoodleSession, userId: number): Promise<Course[]> {
  const [courses, taught] = await Promise.all([
    listEnrolledCourses(session, userId),
    callFunction(
      session,
      'core_course_search_courses',
      {
        criterianame: 'search',
        criteriavalue: '',
        requiredcapabilities: ['mod/assign:grade'],
        limittoenrolled: 1,
      },
      z.object({ courses: z.array(z.object({ id: z.number() })) })
    ),
  ]);
  return courses.filter(course => taught.courses.some(({ id }) => id === course.id));
}
