export const media = {
  photo: 'صورة',
  gif: 'صورة متحركة',
  voiceNote: 'رسالة صوتية',
  viewPhoto: 'عرض الصورة',
  viewGif: 'عرض الصورة المتحركة',
  gifBadge: 'متحركة · {{size}}',
  play: 'تشغيل {{name}}',
  pause: 'إيقاف {{name}} مؤقتًا',
  position: 'موضع التشغيل',
  received: '{{received}} من {{size}}',
  playbackFailed: 'تعذّر التشغيل. اضغط زر التشغيل لإعادة المحاولة.',
  videoFailed: 'تعذّر تشغيل هذا الفيديو. أعد المحاولة، أو نزّله لفتحه في تطبيق آخر.',
};
