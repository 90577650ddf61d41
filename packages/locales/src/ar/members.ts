export const members = {
  count_zero: 'لا أعضاء',
  count_one: 'عضو واحد',
  count_two: 'عضوان',
  count_few: '{{count}} أعضاء',
  count_many: '{{count}} عضوًا',
  count_other: '{{count}} عضو',
  former: 'عضو سابق',
  suspended: 'المشاركة موقوفة',
  title: 'الأعضاء',
  you: 'أنت',
  removed: 'تمت الإزالة',
  showAll: 'عرض كل الأعضاء',
  search: 'ابحث عن عضو',
  noMatches: 'لا يوجد عضو يطابق بحثك',
  nearDeadlines: 'مواعيد التسليم في الأيام السبعة القادمة',
  actions: {
    suspend: {
      label: 'إيقاف المشاركة',
      title: 'هل تريد إيقاف مشاركة {{name, isolate}}؟',
      message:
        'تبقى القراءة متاحة لهذا الحساب، دون إرسال الرسائل أو تسليم الواجبات. لن يُبلَّغ بقية الطلاب.',
    },
    unsuspend: {
      label: 'رفع الإيقاف',
      title: 'هل تريد رفع الإيقاف عن {{name, isolate}}؟',
      message: 'يُتاح لهذا الحساب إرسال الرسائل وتسليم الواجبات من جديد.',
    },
    remove: {
      label: 'إزالة من الغرفة',
      title: 'هل تريد إزالة {{name, isolate}}؟',
      message: 'يُمنع هذا الحساب من دخول الغرفة حتى تعيده إليها، وتبقى رسائله وتسليماته.',
    },
    readmit: {
      label: 'إعادة إلى الغرفة',
      title: 'هل تريد إعادة {{name, isolate}} إلى الغرفة؟',
      message: 'تُستعاد العضوية، وتُتاح القراءة والإرسال والتسليم من جديد.',
    },
  },
};
