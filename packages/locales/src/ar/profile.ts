export const profile = {
  title: 'حسابي',
  language: 'اللغة',
  signOut: 'تسجيل الخروج',
  signOutTitle: 'هل تريد تسجيل الخروج؟',
  signOutMessage: 'ستُزال الغرف والملفات المحفوظة من هذا الجهاز.',
  unsentWarning_zero: 'لا توجد عناصر غير مرسلة.',
  unsentWarning_one: 'عنصر واحد لم يُرسل بعد وسيُفقد.',
  unsentWarning_two: 'عنصران لم يُرسلا بعد وسيُفقدان.',
  unsentWarning_few: '{{count}} عناصر لم تُرسل بعد وستُفقد.',
  unsentWarning_many: '{{count}} عنصرًا لم تُرسل بعد وستُفقد.',
  unsentWarning_other: '{{count}} عنصر لم تُرسل بعد وستُفقد.',
};
