export const connection = {
  connecting: 'Connecting…',
  offline: 'Offline',
  pendingCount_one: '1 waiting to send',
  pendingCount_other: '{{count}} waiting to send',
  unsentCount_one: '1 item not sent',
  unsentCount_other: '{{count}} items not sent',
  review: 'Review',
  deleteUnsent: 'Discard',
  unsentTitle: 'Not sent',
  unsentHint:
    'The room or assignment is no longer available to you. What was not sent stays on this device until you discard it, and you can send it if you regain access.',
  submission: 'Submission',
};
