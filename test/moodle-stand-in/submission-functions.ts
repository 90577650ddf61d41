/** The stand-in's functions for submitting and grading, with Moodle's silent failures. */
import {
  describeFile,
  isOpenFor,
  isTeacher,
  Refusal,
  requireAssignment,
  requireCourse,
  requireUser,
  type Call,
} from './access';
import { isAssignment, type Assignment, type User } from './site';

interface SaveParams {
  assignmentid: string;
  userid?: string;
  grade?: string;
  plugindata?: {
    files_filemanager?: string;
    onlinetext_editor?: { text: string; itemid: string };
    assignfeedbackcomments_editor?: { text: string };
  };
}

function canEdit(assignment: Assignment, user: User): boolean {
  const isFinal =
    assignment.submissiondrafts && assignment.submissions.get(user)?.status === 'submitted';
  return isOpenFor(assignment, user) && !isFinal && !assignment.grades.get(user)?.isLocked;
}

function describeText(type: string, text: string | undefined): object[] {
  return text ? [{ type, editorfields: [{ name: type, text, format: 1 }] }] : [];
}

function getSubmissionStatus(call: Call): object {
  const { site, params } = call;
  const assignment = requireAssignment(call, params.assignid);
  if (params.userid && !isTeacher(call.user, assignment.course)) throw new Refusal('nopermission');
  const student = params.userid ? requireUser(site, params.userid) : call.user;
  const submission = assignment.submissions.get(student);
  const grade = assignment.grades.get(student);
  const files = submission?.files.map(file => describeFile(site, assignment, file));
  return {
    lastattempt: {
      canedit: canEdit(assignment, student),
      extensionduedate: assignment.extensions.get(student) ?? null,
      submission: submission && {
        status: submission.status,
        plugins: [
          ...describeText('onlinetext', submission.onlineText),
          { type: 'file', fileareas: [{ area: 'submission_files', files }] },
          { type: 'comments' },
        ],
      },
    },
    feedback: grade && {
      grade: { grade: (grade.points ?? -1).toFixed(5) },
      plugins: describeText('comments', grade.comment),
    },
  };
}

function saveSubmission(call: Call<SaveParams>): object[] {
  const { site, user, params } = call;
  const assignment = requireAssignment(call, params.assignmentid);
  const warnings = [{ warningcode: 'couldnotsavesubmission' }];
  if (isTeacher(user, assignment.course)) throw new Refusal('nopermissions');
  if (!canEdit(assignment, user)) return warnings;
  const previous = assignment.submissions.get(user);
  const onlineText = params.plugindata?.onlinetext_editor?.text;
  if (previous?.onlineText && onlineText === undefined) throw new Refusal('dmlwriteexception');

  const files = (site.drafts.get(Number(params.plugindata?.files_filemanager)) ?? [])
    .filter(file => file.content.length <= assignment.maxsubmissionsizebytes)
    .slice(0, assignment.maxfilesubmissions);
  const savedStatus = assignment.submissiondrafts ? 'draft' : 'submitted';
  const isEmpty = files.length === 0 && !onlineText;
  const status = isEmpty ? (previous?.status ?? 'new') : savedStatus;
  const textFiles = params.plugindata?.onlinetext_editor?.itemid === '0' ? previous?.textFiles : [];
  assignment.submissions.set(user, { status, files, onlineText, textFiles });
  return isEmpty ? warnings : [];
}

function submitForGrading(call: Call): object[] {
  const { user, params } = call;
  const assignment = requireAssignment(call, params.assignmentid);
  const lacksStatement =
    assignment.requiresubmissionstatement && params.acceptsubmissionstatement !== '1';
  if (!assignment.submissiondrafts || !canEdit(assignment, user) || lacksStatement) {
    return [{ warningcode: 'couldnotsubmitforgrading' }];
  }
  assignment.submissions.set(user, {
    files: [],
    ...assignment.submissions.get(user),
    status: 'submitted',
  });
  return [];
}

function saveGrade(call: Call<SaveParams>): null {
  const { site, user, params } = call;
  const assignment = requireAssignment(call, params.assignmentid);
  if (!isTeacher(user, assignment.course)) throw new Refusal('nopermissions');
  const student = requireUser(site, params.userid);
  const grade = assignment.grades.get(student) ?? { points: null, comment: '' };
  const comment = params.plugindata?.assignfeedbackcomments_editor?.text;
  if (grade.comment && comment === undefined) throw new Refusal('dmlwriteexception');

  const points = Number(params.grade);
  if (!grade.isLocked && !grade.isOverridden) {
    if (points === -1) grade.points = null;
    if (points >= 0 && points <= assignment.grade && !assignment.hasRubric) grade.points = points;
  }
  if (assignment.acceptsComments) grade.comment = comment ?? '';
  assignment.grades.set(student, grade);
  return null;
}

function getGradeItems(call: Call): object {
  const course = requireCourse(call, call.params.courseid);
  if (!isTeacher(call.user, course)) throw new Refusal('nopermissions');
  const student = requireUser(call.site, call.params.userid);
  const gradeitems = course.modules.filter(isAssignment).map(({ instance, grades }) => ({
    itemmodule: 'assign',
    iteminstance: instance,
    itemnumber: 0,
    graderaw: grades.get(student)?.points ?? null,
    gradeislocked: grades.get(student)?.isLocked ?? false,
    gradeisoverridden: grades.get(student)?.isOverridden ?? false,
    feedback: grades.get(student)?.comment ?? '',
  }));
  return { usergrades: [{ userid: student.id, gradeitems }], warnings: [] };
}

export const SUBMISSION_FUNCTIONS = {
  mod_assign_get_submission_status: getSubmissionStatus,
  mod_assign_save_submission: saveSubmission,
  mod_assign_submit_for_grading: submitForGrading,
  mod_assign_save_grade: saveGrade,
  gradereport_user_get_grade_items: getGradeItems,
};
