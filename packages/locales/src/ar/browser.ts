export const browser = {
  chooseRoom: 'اختر غرفة',
  chooseRoomHint: 'ستظهر رسائلها وواجباتها هنا.',
  needsHttps: 'يحتاج تطبيق حلقة إلى اتصال آمن (HTTPS)',
  needsHttpsHint:
    'هذا العنوان غير مشفّر، فلا يحمي كلمة مرورك ولا رسائلك. إن لم يُفتح العنوان الآمن فاطلب من فريق تقنية المعلومات في جامعتك تفعيل HTTPS.',
  openSecureAddress: 'فتح العنوان الآمن',
};
