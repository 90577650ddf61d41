export const files = {
  download: 'تنزيل {{name}}',
  remove: 'إزالة {{name}}',
  uploading: 'جارٍ الرفع',
  downloading: 'جارٍ التنزيل',
  waitingToDownload: 'بانتظار الخادم…',
  cancelDownload: 'إلغاء التنزيل',
  empty: 'الملف {{name, isolate}} فارغ.',
  tooLarge: 'حجم الملف {{name, isolate}} هو {{size}}، والحد الأقصى {{limit}}.',
};
