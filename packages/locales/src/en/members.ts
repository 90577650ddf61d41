export const members = {
  count_one: '1 member',
  count_other: '{{count}} members',
  former: 'Former member',
  suspended: 'Suspended',
  title: 'Members',
  you: 'You',
  removed: 'Removed',
  showAll: 'Show all members',
  search: 'Search members',
  noMatches: 'No member matches your search',
  nearDeadlines: 'Deadlines in the next seven days',
  actions: {
    suspend: {
      label: 'Suspend',
      title: 'Suspend {{name, isolate}}?',
      message:
        'They can still read, but cannot send messages or submit work. Classmates are not told.',
    },
    unsuspend: {
      label: 'Unsuspend',
      title: 'Unsuspend {{name, isolate}}?',
      message: 'They can send messages and submit work again.',
    },
    remove: {
      label: 'Remove from room',
      title: 'Remove {{name, isolate}}?',
      message:
        'They lose access and cannot rejoin until you readmit them. Their messages and submitted work stay.',
    },
    readmit: {
      label: 'Readmit',
      title: 'Readmit {{name, isolate}}?',
      message: 'They become a member again, and can read, send and submit.',
    },
  },
};
