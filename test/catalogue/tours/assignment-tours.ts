import { buildPickedFile } from '../sample-chat';
import type { Tour } from '../tour';

export const ASSIGNMENT_TOURS: Tour[] = [
  {
    name: 'student-assignments',
    person: 'student',
    async run({ t, openPath, showScene, showSheet, chooseFiles }, sample) {
      const { room, largeRoom, moodleRoom, assignments, moodleAssignment, texts } = sample;
      await openPath('/due');
      await showScene('due', assignments.overdue.title);
      await openPath(`${room.path}/assignments`);
      await showScene('assignments', assignments.open.title);
      await openPath(assignments.marked.path);
      await showScene('marked', texts.comment);
      await openPath(moodleAssignment.path);
      await showScene('in-moodle', t('moodleHandIn.states.in_moodle'));
      await openPath(`${moodleRoom.path}/materials`);
      await showScene('moodle-materials', texts.sectionName);
      await openPath('/profile');
      await showScene('profile-moodle', t('moodle.connected'));
      await showSheet('moodle-disconnect', t('moodle.disconnect'));
      await openPath(`${largeRoom.path}/info`);
      await showScene('room-info', t('members.showAll'));
      await showSheet('leave-room', t('rooms.leaving.label'));
      await openPath(assignments.overdue.path);
      await showScene('overdue', t('submissions.lateWarning'));
      await openPath(assignments.open.path);
      await chooseFiles(t('submissions.addFiles'), buildPickedFile(texts.solutionName));
      await showScene('files-chosen', texts.solutionName);
    },
  },
  {
    name: 'teacher-assignments',
    person: 'teacher',
    async run({ page, t, openPath, showScene, showSheet, fillField }, sample) {
      const { room, emptyRoom, assignments, moodleAssignment, student, longNamed, texts } = sample;
      await openPath('/due');
      await showScene('due', t('due.groups.to_mark'));
      await openPath(`${room.path}/assignments`);
      await showScene('assignments', t('gradebook.export'));
      await openPath(`${emptyRoom.path}/assignments`);
      await showScene('assignments-empty', t('assignments.empty'));
      await openPath(`${room.path}/new-assignment`);
      await showScene('create', t('assignments.addHandouts'));
      await openPath(`${assignments.marked.path}/edit`);
      await showScene('edit', texts.handoutName);
      await openPath(assignments.marked.path);
      await showScene('submissions', t('roster.filters.unmarked'));
      await page.getByText(sample.classmate.fullName).scrollIntoViewIfNeeded();
      await showScene('roster');
      await showSheet('return-marks', t('marks.returnAll', { draftCount: 1 }));
      await showSheet('delete', t('assignments.delete'));
      await openPath(sample.largeAssignment.path);
      await showScene('submissions-500', t('roster.filters.unmarked'));
      await fillField(t('roster.search'), 'Zoology');
      await showScene('submissions-no-match', t('roster.noMatchesHint'));
      await openPath(`${assignments.overdue.path}/students/${student.id}`);
      await showScene('marking-missing', t('marks.commentField'));
      await openPath(`${assignments.marked.path}/students/${longNamed.id}`);
      await showScene('marking', t('marks.commentField'));
      await showSheet('extension', t('roster.extend'));

      await openPath(`${sample.moodleRoom.path}/assignments`);
      await showScene('moodle-imports', t('moodle.unpublished'));
      await showSheet('moodle-deadline', texts.importTitles.at(-1));
      await openPath(moodleAssignment.path);
      await showScene('moodle-assignment', t('moodleMarks.title'));
      await openPath(`${moodleAssignment.path}/moodle`);
      await showScene('moodle-hand-ins', student.fullName);
      await openPath(`${moodleAssignment.path}/moodle/marks`);
      await showScene('moodle-marks', student.fullName);
    },
  },
];
