export const members = {
  count_one: '1 member',
  count_other: '{{count}} members',
  former: 'Former member',
  suspended: 'Suspended',
};
