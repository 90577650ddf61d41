export const support = {
  title: 'الدعم',
  category: 'نوع الرسالة',
  categories: { bug: 'خلل في التطبيق', feedback: 'ملاحظة أو اقتراح' },
  message: 'الرسالة',
  messageHint: 'يرى فريق الدعم في جامعتك اسمك الحقيقي وبريدك الإلكتروني.',
  addScreenshot: 'إضافة لقطة شاشة (اختياري)',
  removeScreenshot: 'إزالة لقطة الشاشة',
  send: 'إرسال',
  sent: 'شكرًا لك',
  sentDescription: 'أُرسلت رسالتك، وسيصلك أي رد على {{email, isolate}}',
};
