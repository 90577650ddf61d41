/** Writes an assignment's grade, and reads the gradebook. */
import * as z from 'zod';
import { getSubmissionStatus } from './submissions';
import { convertToHtml, convertToText, HTML_FORMAT } from './text';
import { callFunction, type MoodleSession } from './transport';

const NO_GRADE = -1;
const LATEST_ATTEMPT = -1;

export interface GradebookEntry {
  points: number | null;
  /** Null if the site's user report omits feedback. */
  comment: string | null;
  isLocked: boolean;
  isOverridden: boolean;
}

const GradeItemSchema = z.object({
  itemmodule: z.string().nullish(),
  iteminstance: z.number().nullish(),
  itemnumber: z.number().nullish(),
  locked: z.boolean().nullish(),
  graderaw: z.number().nullish(),
  gradeislocked: z.boolean().nullish(),
  gradeisoverridden: z.boolean().nullish(),
  feedback: z.string().nullish(),
});

/** Returns null if the gradebook shows no item for the assignment. */
export async function getGradebookEntry(
  session: MoodleSession,
  courseId: number,
  assignmentId: number,
  userId: number
): Promise<GradebookEntry | null> {
  const { usergrades } = await callFunction(
    session,
    'gradereport_user_get_grade_items',
    { courseid: courseId, userid: userId },
    z.object({ usergrades: z.array(z.object({ gradeitems: z.array(GradeItemSchema) })) })
  );
  // The items with a higher `itemnumber` are the assignment's outcomes.
  const item = usergrades[0]?.gradeitems.find(
    ({ itemmodule, iteminstance, itemnumber }) =>
      itemmodule === 'assign' && iteminstance === assignmentId && !itemnumber
  );
  if (!item) return null;
  const { feedback } = item;
  return {
    points: item.graderaw ?? null,
    comment: typeof feedback === 'string' ? convertToText(feedback, session.language) : null,
    isLocked: Boolean(item.locked || item.gradeislocked),
    isOverridden: Boolean(item.gradeisoverridden),
  };
}

/** Whether a rubric or marking guide decides the grade. Moodle tells only editing teachers. */
export async function usesAdvancedGrading(
  session: MoodleSession,
  moduleId: number
): Promise<boolean> {
  const methodsSchema = z.array(z.object({ method: z.string().nullish() })).default([]);
  const { cm } = await callFunction(
    session,
    'core_course_get_course_module',
    { cmid: moduleId },
    z.object({ cm: z.object({ advancedgrading: methodsSchema }) })
  );
  return cm.advancedgrading.some(({ method }) => method);
}

/**
 * Null `points` and an empty `comment` keep what Moodle has. Moodle reports success even when it
 * ignores the grade, so read the gradebook afterwards. Never call this for an assignment with a
 * marking workflow: the empty workflow state would withdraw a released grade.
 */
export async function saveGrade(
  session: MoodleSession,
  assignmentId: number,
  userId: number,
  { points, comment }: { points: number | null; comment: string }
): Promise<void> {
  const isComplete = points !== null && comment !== '';
  const current = isComplete ? null : await getSubmissionStatus(session, assignmentId, userId);
  const editor = comment
    ? { text: convertToHtml(comment), format: HTML_FORMAT }
    : (current?.comment ?? { text: '', format: HTML_FORMAT });
  const params = {
    assignmentid: assignmentId,
    userid: userId,
    grade: points ?? current?.points ?? NO_GRADE,
    attemptnumber: LATEST_ATTEMPT,
    addattempt: 0,
    workflowstate: '',
    applytoall: 0,
    plugindata: { assignfeedbackcomments_editor: editor },
  };
  await callFunction(session, 'mod_assign_save_grade', params, z.null());
}
