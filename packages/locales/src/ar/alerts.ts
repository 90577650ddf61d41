export const alerts = {
  presets: {
    quiet_please: 'الهدوء من فضلكم',
    stay_on_topic: 'التزموا بالموضوع',
    deadline_reminder: 'تذكير بموعد التسليم',
    session_starting: 'تبدأ المحاضرة الآن',
    session_ended: 'انتهت المحاضرة',
  },
};
