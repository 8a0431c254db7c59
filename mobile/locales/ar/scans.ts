export const scans = {
  title: 'سجل المسح',
  recent: 'عمليات المسح',
  chatStarted: 'بدأت محادثة',
  noChat: 'بلا محادثة',
  near: 'قرب %{city}',
  again: 'المتصفح السابق نفسه، ربما صفحة أُعيد فتحها',
  credit: 'تحديد الموقع بعنوان IP من DB-IP',
  empty: { title: 'لا عمليات مسح بعد', body: 'يظهر كل مسح هنا مع وقته ومدينته التقريبية.' },
};
