export const chat = {
  empty: 'لا توجد رسائل بعد',
  emptyShareCode: 'شارك هذا الرمز لينضم طلابك.',
  emptyStart: 'ألقِ التحية أو اطرح أول سؤال.',
  removed: 'حُذفت الرسالة',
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
