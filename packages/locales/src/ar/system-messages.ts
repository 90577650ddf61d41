export const systemMessages = {
  assignment_posted: 'واجب جديد: {{title, isolate}}',
  deadline_moved: 'تغيّر موعد التسليم: {{title, isolate}}',
  submission_reminder: 'تذكير بالتسليم: {{title, isolate}}',
  suspended: 'أُوقفت مشاركتك في الغرفة، ويمكنك مواصلة القراءة. لا يرى هذه الرسالة غيرك.',
  unsuspended: 'يمكنك المشاركة من جديد. لا يرى هذه الرسالة غيرك.',
  moodle_announcement: 'إعلان من مودل: {{title, isolate}}',
};
