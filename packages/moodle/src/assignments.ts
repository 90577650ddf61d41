/** Reads a course's assignments, as the session's own user sees them. */
import * as z from 'zod';
import { MoodleError } from './errors';
import { FileSchema, FlagSchema, TimestampSchema, type MoodleFile } from './fields';
import { convertToName, convertToText, RAW_TEXT_PARAMS } from './text';
import { callFunction, type MoodleSession } from './transport';

export interface AssignmentDates {
  opensAtMs: number | null;
  dueAtMs: number | null;
  cutoffAtMs: number | null;
}

export interface Assignment {
  id: number;
  moduleId: number;
  name: string;
  url: string;
  modifiedAtMs: number | null;
  /** Includes the overrides of the session's user, even if that is a teacher. */
  dates: AssignmentDates;
  description: string;
  descriptionFiles: MoodleFile[];
  /** What students receive only while they may submit. */
  activity: string;
  activityFiles: MoodleFile[];
  isTimed: boolean;
  isGroupWork: boolean;
  /** Null if the assignment takes no files. */
  fileLimits: { maxFileCount: number | null; maxFileBytes: number | null; types: string } | null;
  /** Whether saved work stays a draft until the student submits it for grading. */
  usesDrafts: boolean;
  /** What a student must accept, or null. */
  statement: string | null;
  /** Null for a scale, and for an assignment without a grade. */
  maxPoints: number | null;
  grading: 'points' | 'scale' | 'ungraded' | 'blind' | 'workflow';
  acceptsComments: boolean;
}

const DatesSchema = z.object({
  allowsubmissionsfromdate: TimestampSchema,
  duedate: TimestampSchema,
  cutoffdate: TimestampSchema,
});

const AssignmentSchema = DatesSchema.extend({
  id: z.number(),
  cmid: z.number(),
  name: z.string(),
  timemodified: TimestampSchema,
  grade: z.number(),
  submissiondrafts: FlagSchema,
  teamsubmission: FlagSchema,
  blindmarking: FlagSchema,
  markingworkflow: FlagSchema,
  requiresubmissionstatement: FlagSchema,
  submissionstatement: z.string().nullish(),
  submissionattachments: FlagSchema.nullish(),
  timelimit: z.number().nullish(),
  intro: z.string().nullish(),
  introformat: z.number().optional(),
  introfiles: z.array(FileSchema).default([]),
  introattachments: z.array(FileSchema).default([]),
  activity: z.string().nullish(),
  activityformat: z.number().optional(),
  activityattachments: z.array(FileSchema).default([]),
  configs: z.array(
    z.object({
      subtype: z.string(),
      plugin: z.string(),
      name: z.string(),
      value: z.string().nullable(),
    })
  ),
});
type RawAssignment = z.infer<typeof AssignmentSchema>;

function convertDates(dates: z.infer<typeof DatesSchema>): AssignmentDates {
  const { allowsubmissionsfromdate, duedate, cutoffdate } = dates;
  return { opensAtMs: allowsubmissionsfromdate, dueAtMs: duedate, cutoffAtMs: cutoffdate };
}

function classifyGrading(raw: RawAssignment): Assignment['grading'] {
  if (raw.markingworkflow) return 'workflow';
  if (raw.blindmarking) return 'blind';
  if (raw.grade < 0) return 'scale';
  return raw.grade === 0 ? 'ungraded' : 'points';
}

function convertAssignment({ url, language }: MoodleSession, raw: RawAssignment): Assignment {
  const configs = new Map(
    raw.configs.map(({ subtype, plugin, name, value }) => [`${subtype}_${plugin}.${name}`, value])
  );
  const fileLimits = {
    maxFileCount: Number(configs.get('assignsubmission_file.maxfilesubmissions')) || null,
    maxFileBytes: Number(configs.get('assignsubmission_file.maxsubmissionsizebytes')) || null,
    types: configs.get('assignsubmission_file.filetypeslist') ?? '',
  };
  const statement = convertToText(raw.submissionstatement ?? '', language);
  const { introattachments: attachments, submissionattachments: areForSubmitting } = raw;
  return {
    id: raw.id,
    moduleId: raw.cmid,
    name: convertToName(raw.name, language),
    url: `${url}/mod/assign/view.php?id=${raw.cmid}`,
    modifiedAtMs: raw.timemodified,
    dates: convertDates(raw),
    description: convertToText(raw.intro ?? '', language, raw.introformat),
    descriptionFiles: [...(areForSubmitting ? [] : attachments), ...raw.introfiles],
    activity: convertToText(raw.activity ?? '', language, raw.activityformat),
    activityFiles: [...(areForSubmitting ? attachments : []), ...raw.activityattachments],
    isTimed: Boolean(raw.timelimit),
    isGroupWork: raw.teamsubmission,
    fileLimits: configs.get('assignsubmission_file.enabled') === '1' ? fileLimits : null,
    usesDrafts: raw.submissiondrafts,
    statement: raw.requiresubmissionstatement && statement ? statement : null,
    maxPoints: raw.grade > 0 ? raw.grade : null,
    grading: classifyGrading(raw),
    acceptsComments: configs.get('assignfeedback_comments.enabled') === '1',
  };
}

export async function listAssignments(
  session: MoodleSession,
  courseId: number
): Promise<Assignment[]> {
  const { courses } = await callFunction(
    session,
    'mod_assign_get_assignments',
    { courseids: [courseId], ...RAW_TEXT_PARAMS },
    z.object({
      courses: z.array(z.object({ id: z.number(), assignments: z.array(AssignmentSchema) })),
    })
  );
  // A refusal arrives as an empty list with a warning, and must not be read as "no assignments".
  const course = courses.find(({ id }) => id === courseId);
  if (!course) throw new MoodleError('refused', `course ${courseId} is not in the response`);
  return course.assignments.map(raw => convertAssignment(session, raw));
}

/** Reads one student's dates with a teacher's session. */
export async function getStudentDates(
  session: MoodleSession,
  assignmentId: number,
  userId: number
): Promise<AssignmentDates> {
  const params = { assignid: assignmentId, userid: userId };
  return convertDates(
    await callFunction(session, 'mod_assign_get_participant', params, DatesSchema)
  );
}
