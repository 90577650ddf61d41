export const members = {
  count_zero: 'لا أعضاء',
  count_one: 'عضو واحد',
  count_two: 'عضوان',
  count_few: '{{count}} أعضاء',
  count_many: '{{count}} عضوًا',
  count_other: '{{count}} عضو',
  former: 'عضو سابق',
  suspended: 'موقوف',
  title: 'الأعضاء',
  you: 'أنت',
  removed: 'مُزال',
  showAll: 'عرض كل الأعضاء',
  search: 'ابحث في الأعضاء',
  noMatches: 'لا يوجد عضو يطابق بحثك',
  nearDeadlines: 'مواعيد التسليم في الأيام السبعة القادمة',
  actions: {
    suspend: {
      label: 'إيقاف المشاركة',
      title: 'هل تريد إيقاف مشاركة {{name, isolate}}؟',
      message:
        'تبقى القراءة متاحة لهذا العضو، ويُمنع من إرسال الرسائل وتسليم الواجبات. لن يُبلَّغ زملاؤه.',
    },
    unsuspend: {
      label: 'رفع الإيقاف',
      title: 'هل تريد رفع الإيقاف عن {{name, isolate}}؟',
      message: 'يستطيع هذا العضو إرسال الرسائل وتسليم الواجبات من جديد.',
    },
    remove: {
      label: 'إزالة من الغرفة',
      title: 'هل تريد إزالة {{name, isolate}}؟',
      message: 'لن يستطيع هذا العضو دخول الغرفة حتى تعيده إليها. تبقى رسائله وتسليماته.',
    },
    readmit: {
      label: 'إعادة إلى الغرفة',
      title: 'هل تريد إعادة {{name, isolate}}؟',
      message: 'يعود عضوًا في الغرفة، ويستطيع القراءة والإرسال والتسليم.',
    },
  },
};
