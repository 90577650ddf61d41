export const alerts = {
  send: 'Send alert',
  preset: 'Kind of alert',
  note: 'Note (optional)',
  noteHint: 'Up to 140 characters.',
  byline: 'From the teacher · {{time}}',
  summary: '{{preset}}: {{note, isolate}}',
  presets: {
    quiet_please: 'Quiet please',
    stay_on_topic: 'Stay on topic',
    deadline_reminder: 'Deadline reminder',
    session_starting: 'Session starting',
    session_ended: 'Session ended',
  },
};
