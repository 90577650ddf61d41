export const chat = {
  empty: 'لا توجد رسائل بعد',
  emptyShareCode: 'شارك هذا الرمز لينضم طلابك.',
  emptyStart: 'ألقِ التحية أو اطرح أول سؤال.',
  removed: 'حُذفت الرسالة',
  newMessages: 'رسائل جديدة',
  jumpToLatest: 'الانتقال إلى أحدث رسالة',
  roomMenu: 'قائمة الغرفة',
  messageMenu: 'خيارات الرسالة',
  reply: 'رد',
  replyingTo: 'رد على {{name, isolate}}',
  cancelReply: 'إلغاء الرد',
  earlierMessage: 'رسالة سابقة',
  copyText: 'نسخ النص',
  delete: 'حذف',
  deleteTitle: 'هل تريد حذف هذه الرسالة؟',
  deleteWarning: 'ستُحذف لدى جميع أعضاء الغرفة، ولا يمكن التراجع عن ذلك.',
  deleteWithFileWarning: 'ستُحذف مع ملفها لدى الجميع، ولا يمكن التراجع عن ذلك.',
  deleteForEveryone: 'حذف لدى الجميع',
  sendStates: { pending: 'قيد الإرسال', failed: 'تعذّر الإرسال' },
  messageTypes: {
    text: 'رسالة',
    image: 'صورة',
    gif: 'صورة متحركة',
    voice: 'رسالة صوتية',
    audio: 'مقطع صوتي',
    file: 'ملف',
    alert: 'تنبيه',
    system: 'تحديث في الغرفة',
  },
};

export const pins = {
  title: 'الرسائل المثبّتة',
  pinnedMessage: 'مثبّتة: {{text}}',
  pin: 'تثبيت',
  unpin: 'إلغاء التثبيت',
  replaceTitle: 'استبدال رسالة مثبّتة',
  replaceHint: 'يمكن تثبيت ثلاث رسائل على الأكثر. اختر الرسالة التي تريد إلغاء تثبيتها.',
};

export const teacherOnly = {
  turnOn: 'قصر الإرسال على الأستاذ',
  turnOff: 'السماح للجميع بالإرسال',
  hint: 'يمكن للطلاب القراءة وتسليم الواجبات دون إرسال الرسائل.',
  active: 'الإرسال مقصور عليك',
  end: 'السماح للجميع',
};
