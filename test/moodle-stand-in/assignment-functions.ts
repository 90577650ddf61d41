/** The stand-in's web service functions for reading assignments and their participants. */
import {
  applyOverrides,
  canOpenCourse,
  canOpenModule,
  describeFile,
  formatName,
  isOpenFor,
  isTeacher,
  requireAssignment,
  requireUser,
  type Call,
} from './access';
import { isAssignment, type Assignment } from './site';

const COPIED_FIELDS = [
  'duedate',
  'allowsubmissionsfromdate',
  'cutoffdate',
  'timelimit',
  'grade',
  'intro',
  'submissiondrafts',
  'submissionattachments',
  'requiresubmissionstatement',
  'teamsubmission',
  'blindmarking',
  'markingworkflow',
] as const;

function describeConfigs(assignment: Assignment): object[] {
  const { maxfilesubmissions, maxsubmissionsizebytes, filetypeslist } = assignment;
  const describePlugin = (subtype: string, plugin: string, values = {}): object[] =>
    Object.entries({ enabled: 1, ...values }).map(([name, value]) => ({
      subtype,
      plugin,
      name,
      value: String(value),
    }));
  const fileSettings = { maxfilesubmissions, maxsubmissionsizebytes, filetypeslist };
  return [
    ...(assignment.acceptsFiles
      ? describePlugin('assignsubmission', 'file', fileSettings)
      : describePlugin('assignsubmission', 'onlinetext')),
    ...(assignment.acceptsComments ? describePlugin('assignfeedback', 'comments') : []),
  ];
}

function describeAssignment(call: Call<object>, original: Assignment): object {
  const { site, user } = call;
  const assignment = applyOverrides(original, user);
  const isOpen = isOpenFor(original, user);
  const showsFiles =
    isOpen || !assignment.submissionattachments || isTeacher(user, assignment.course);
  return {
    ...Object.fromEntries(COPIED_FIELDS.map(name => [name, assignment[name]])),
    id: assignment.instance,
    cmid: assignment.id,
    name: formatName(call, assignment.name),
    timemodified: 0,
    configs: describeConfigs(assignment),
    introformat: 1,
    introattachments: showsFiles
      ? assignment.files.map(file => describeFile(site, assignment, file))
      : undefined,
    activity: isOpen ? assignment.activity : undefined,
    submissionstatement: assignment.requiresubmissionstatement
      ? 'I wrote this work myself, and I name every source that I used.'
      : undefined,
  };
}

export const ASSIGNMENT_FUNCTIONS = {
  mod_assign_get_assignments(call: Call<{ courseids: string[] }>): object {
    const course = call.site.courses.find(({ id }) => id === Number(call.params.courseids[0]));
    if (!course || !canOpenCourse(call.user, course)) {
      return { courses: [], warnings: [{ item: 'course', warningcode: '2' }] };
    }
    const assignments = course.modules
      .filter(isAssignment)
      .filter(assignment => canOpenModule(call.user, assignment))
      .map(assignment => describeAssignment(call, assignment));
    return { courses: [{ id: course.id, assignments }], warnings: [] };
  },
  mod_assign_list_participants(call: Call): object {
    const { course, section } = requireAssignment(call, call.params.assignid);
    return [...course.roles]
      .filter(
        ([user, role]) => role === 'student' && (section.groupMembers?.includes(user) ?? true)
      )
      .map(([{ id, fullname }]) => ({ id, fullname }));
  },
  mod_assign_get_participant(call: Call): object {
    const student = requireUser(call.site, call.params.userid);
    const assignment = requireAssignment(call, call.params.assignid);
    const { allowsubmissionsfromdate, duedate, cutoffdate } = applyOverrides(assignment, student);
    return { id: student.id, allowsubmissionsfromdate, duedate, cutoffdate };
  },
};
