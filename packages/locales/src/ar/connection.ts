export const connection = {
  offline: 'غير متصل',
  pendingCount_zero: 'لا شيء بانتظار الإرسال',
  pendingCount_one: 'عنصر بانتظار الإرسال',
  pendingCount_two: 'عنصران بانتظار الإرسال',
  pendingCount_few: '{{count}} عناصر بانتظار الإرسال',
  pendingCount_many: '{{count}} عنصرًا بانتظار الإرسال',
  pendingCount_other: '{{count}} عنصر بانتظار الإرسال',
};
