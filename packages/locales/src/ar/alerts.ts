export const alerts = {
  send: 'إرسال تنبيه',
  preset: 'نوع التنبيه',
  note: 'ملاحظة (اختياري)',
  noteHint: '140 حرفًا على الأكثر.',
  byline: 'من الأستاذ · {{time}}',
  summary: '{{preset}}: {{note, isolate}}',
  presets: {
    quiet_please: 'الهدوء من فضلكم',
    stay_on_topic: 'التزموا بالموضوع',
    deadline_reminder: 'تذكير بموعد التسليم',
    session_starting: 'تبدأ المحاضرة الآن',
    session_ended: 'انتهت المحاضرة',
  },
};
