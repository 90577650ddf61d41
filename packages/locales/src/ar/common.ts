export const common = {
  appName: 'حلقة',
  back: 'رجوع',
  cancel: 'إلغاء',
  clear: 'مسح',
  close: 'إغلاق',
  continue: 'متابعة',
  copied: 'تم النسخ',
  discard: 'تجاهل',
  discardTitle: 'هل تريد تجاهل التغييرات؟',
  discardMessage: 'لم يُحفظ ما أدخلته في هذه الشاشة.',
  hideTyped: 'إخفاء ما كتبته',
  showTyped: 'إظهار ما كتبته',
  loadFailed: 'تعذّر التحميل',
  loading: 'جارٍ التحميل',
  retry: 'إعادة المحاولة',
  save: 'حفظ',
  showMore: 'عرض المزيد',
};

export const roles = { student: 'طالب', teacher: 'أستاذ' };

export const time = {
  today: 'اليوم',
  tomorrow: 'غدًا',
  yesterday: 'أمس',
  dayAndTime: '{{day}}، {{time}}',
  withZone: '{{time}} ({{zone, isolate}})',
};

export const size = {
  kilobytes: '{{value}} كيلوبايت',
  megabytes: '{{value}} ميغابايت',
  gigabytes: '{{value}} غيغابايت',
};
