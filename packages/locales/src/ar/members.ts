export const members = {
  count_zero: 'لا أعضاء',
  count_one: 'عضو واحد',
  count_two: 'عضوان',
  count_few: '{{count}} أعضاء',
  count_many: '{{count}} عضوًا',
  count_other: '{{count}} عضو',
  former: 'عضو سابق',
  suspended: 'موقوف',
};
