/** Reads and writes one student's submission. */
import * as z from 'zod';
import { MoodleError } from './errors';
import { FileSchema, TimestampSchema, type MoodleFile } from './fields';
import { RAW_TEXT_PARAMS } from './text';
import { callFunction, type MoodleSession } from './transport';

/** A text as Moodle stores it, which can be sent back unchanged. */
const StoredTextSchema = z.object({ text: z.string(), format: z.number() });
export type StoredText = z.infer<typeof StoredTextSchema>;

export interface SubmissionStatus {
  /** `new`, `draft`, `submitted` or `reopened`. */
  state: string;
  canEdit: boolean;
  extendedUntilMs: number | null;
  files: MoodleFile[];
  onlineText: StoredText | null;
  /** The assignment's own grade and comment, which may differ from the gradebook's. */
  points: number | null;
  comment: StoredText | null;
}

const PluginsSchema = z
  .array(
    z.object({
      type: z.string(),
      fileareas: z.array(z.object({ files: z.array(FileSchema).default([]) })).default([]),
      editorfields: z.array(StoredTextSchema).default([]),
    })
  )
  .default([])
  .transform(plugins => new Map(plugins.map(plugin => [plugin.type, plugin])));

const StatusSchema = z.object({
  lastattempt: z
    .object({
      canedit: z.boolean(),
      extensionduedate: TimestampSchema.nullish(),
      submission: z.object({ status: z.string(), plugins: PluginsSchema }).optional(),
    })
    .optional(),
  feedback: z
    .object({
      grade: z.object({ grade: z.string().nullable() }).optional(),
      plugins: PluginsSchema,
    })
    .optional(),
});

/** Reads the session's own submission, or that of `userId` with a teacher's session. */
export async function getSubmissionStatus(
  session: MoodleSession,
  assignmentId: number,
  userId?: number
): Promise<SubmissionStatus> {
  const { lastattempt, feedback } = await callFunction(
    session,
    'mod_assign_get_submission_status',
    { assignid: assignmentId, userid: userId, moodlewssettingfileurl: 'false', ...RAW_TEXT_PARAMS },
    StatusSchema
  );
  const plugins = lastattempt?.submission?.plugins;
  const points = Number.parseFloat(feedback?.grade?.grade ?? '');
  return {
    state: lastattempt?.submission?.status ?? 'new',
    canEdit: lastattempt?.canedit ?? false,
    extendedUntilMs: lastattempt?.extensionduedate ?? null,
    files: plugins?.get('file')?.fileareas.flatMap(area => area.files) ?? [],
    onlineText: plugins?.get('onlinetext')?.editorfields[0] ?? null,
    points: points >= 0 ? points : null,
    comment: feedback?.plugins.get('comments')?.editorfields[0] ?? null,
  };
}

/** Calls a function that reports failure as a bare list of warnings. */
async function callCommand(session: MoodleSession, name: string, params: object): Promise<void> {
  const schema = z.array(z.object({ warningcode: z.string() }));
  const [warning] = await callFunction(session, name, params, schema);
  if (warning) throw new MoodleError('refused', warning.warningcode);
}

/**
 * Replaces all the submission's files with the draft's. Moodle silently drops those over a limit,
 * so read the status afterwards. `onlineText` must be the current one, or Moodle fails the save.
 */
export function saveSubmission(
  session: MoodleSession,
  assignmentId: number,
  draftId: number,
  onlineText: StoredText | null
): Promise<void> {
  return callCommand(session, 'mod_assign_save_submission', {
    assignmentid: assignmentId,
    plugindata: {
      files_filemanager: draftId,
      // Item id 0 keeps the pictures that the text embeds.
      ...(onlineText && { onlinetext_editor: { ...onlineText, itemid: 0 } }),
    },
  });
}

/** Ends editing, even if nothing is saved. */
export function submitForGrading(
  session: MoodleSession,
  assignmentId: number,
  isStatementAccepted: boolean
): Promise<void> {
  return callCommand(session, 'mod_assign_submit_for_grading', {
    assignmentid: assignmentId,
    acceptsubmissionstatement: Number(isStatementAccepted),
  });
}
