export const ui = {
  clearSearch: 'مسح البحث',
  errorTitle: 'تعذّر التحميل',
  loading: 'جارٍ التحميل',
  removeFilter: 'إزالة التصفية: {{label}}',
  required: 'مطلوب',
  showLess: 'عرض أقل',
  showMore: 'عرض المزيد',
};
