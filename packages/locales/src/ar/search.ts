export const messageSearch = {
  title: 'البحث',
  label: 'ابحث في هذه الغرفة',
  start: 'ابحث عن رسالة أو ملف',
  startHint: 'اكتب كلمة أو جزءًا منها، من نص الرسالة أو اسم الملف.',
  empty: 'لا توجد نتائج',
  emptyHint: 'جرّب كلمات أقل، أو جزءًا أقصر من الكلمة.',
};

export const sharedFiles = {
  title: 'الملفات',
  kinds: { documents: 'المستندات', photos: 'الصور', audio: 'الصوتيات' },
  details: '{{name, isolate}} · {{size}} · {{time}}',
  empty: 'لم يُشارَك شيء بعد',
  emptyHint: 'يُجمع هنا ما يرفقه الأعضاء في المحادثة.',
};
