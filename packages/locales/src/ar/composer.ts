export const composer = { placeholder: 'اكتب رسالة', send: 'إرسال' };
