export const files = {
  download: 'تنزيل {{name}}',
  open: 'فتح {{name}}',
  share: 'مشاركة {{name}}',
  cancelUpload: 'إلغاء الرفع',
  uploadAgain: 'إعادة الرفع',
  remove: 'إزالة {{name}}',
  uploading: 'جارٍ الرفع',
  notUploaded: 'لم يُرفع',
  downloading: 'جارٍ التنزيل',
  waitingToDownload: 'بانتظار الخادم…',
  cancelDownload: 'إلغاء التنزيل',
  empty: 'الملف {{name, isolate}} فارغ.',
  tooLarge: 'حجم الملف {{name, isolate}} هو {{size}}، والحد الأقصى {{limit}}.',
  tooManyPhotos: 'عدد الصور أكبر من المسموح به: أُضيف {{limit}} من {{total}}.',
  openSettings: 'فتح الإعدادات',
  browserPermissionSteps:
    'اضغط الأيقونة المجاورة للعنوان في المتصفح، وامنح الإذن لهذا الموقع، ثم أعد المحاولة.',
  permissionTitles: {
    camera: 'اسمح باستخدام الكاميرا',
    photos: 'اسمح بالوصول إلى الصور',
    microphone: 'اسمح باستخدام الميكروفون',
  },
  permissionReasons: {
    camera: 'يحتاج تطبيق حلقة إلى الكاميرا لالتقاط صورة، والإذن غير مفعّل.',
    photos: 'يحتاج تطبيق حلقة إلى الوصول إلى الصور التي تختارها، والإذن غير مفعّل.',
    microphone: 'يحتاج تطبيق حلقة إلى الميكروفون لتسجيل رسالة صوتية، والإذن غير مفعّل.',
  },
};
