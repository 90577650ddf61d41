export const due = {
  title: 'Due',
  groups: {
    overdue: 'Overdue',
    soon: 'Due soon',
    later: 'Later',
    done: 'Done',
    to_mark: 'Awaiting marking',
    open: 'Open',
  },
  empty: 'Nothing is due',
  emptyStudent: 'Assignments from all your rooms appear here.',
  emptyTeacher: 'Open assignments, and work that awaits your marks, appear here.',
};
