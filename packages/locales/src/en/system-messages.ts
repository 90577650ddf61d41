export const systemMessages = {
  assignment_posted: 'New assignment: {{title, isolate}}',
  deadline_moved: 'Deadline changed: {{title, isolate}}',
  submission_reminder: 'Reminder to submit: {{title, isolate}}',
  suspended: 'The teacher suspended your participation. You can still read. Only you see this.',
  unsuspended: 'You can take part again. Only you see this.',
  moodle_announcement: 'Moodle announcement: {{title, isolate}}',
};
