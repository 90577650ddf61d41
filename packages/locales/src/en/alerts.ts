export const alerts = {
  presets: {
    quiet_please: 'Quiet please',
    stay_on_topic: 'Stay on topic',
    deadline_reminder: 'Deadline reminder',
    session_starting: 'Session starting',
    session_ended: 'Session ended',
  },
};
