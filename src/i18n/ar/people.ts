export const people = {
  add: 'إضافة شخص',
  search: 'ابحث بالاسم أو الشركة أو الهاتف',
  showMore: 'عرض المزيد ({{hiddenCount}})',
  filters: {
    all: 'الكل',
    client: 'العملاء',
    contractor: 'المقاولون',
    other: 'آخرون',
  },
  empty: {
    title: 'لا يوجد أشخاص بعد',
    message:
      'أضف العميل أو المقاول مرة واحدة، ثم اربطه بأي مشروع واختره عند التوقيع.',
  },
  noResults: {
    title: 'لا توجد نتائج',
    message: 'جرّب اسمًا آخر، أو ابحث بالشركة أو الهاتف أو البريد.',
    filteredMessage: 'لا توجد نتائج في هذه الفئة. جرّب عرض الكل.',
    showAll: 'عرض كل الأشخاص',
    add: 'إضافته إلى الأشخاص',
  },
  form: {
    newTitle: 'شخص جديد',
    editTitle: 'تعديل بيانات الشخص',
    name: 'الاسم',
    kind: 'الفئة',
    company: 'الشركة',
    phone: 'الهاتف',
    email: 'البريد الإلكتروني',
    notes: 'الملاحظات',
    saveAndLink: 'حفظ وربط',
    added: 'تمت إضافة {{name}}.',
    noProjects: 'لا توجد مشاريع مرتبطة. افتح المشروع واضغط «ربط شخص».',
  },
  delete: {
    action: 'حذف الشخص',
    title: 'هل تريد حذف {{name}}؟',
    linked: 'سيُفك الربط مع {{projects}}.',
    projectName: '«{{name}}»',
    otherProjects_zero: 'لا مشاريع أخرى',
    otherProjects_one: 'مشروع آخر',
    otherProjects_two: 'مشروعين آخرين',
    otherProjects_few: '{{count}} مشاريع أخرى',
    otherProjects_many: '{{count}} مشروعًا آخر',
    otherProjects_other: '{{count}} مشروع آخر',
    message: 'ستُحذف بيانات الاتصال، وتبقى التوقيعات في الزيارات كما سُجّلت.',
  },
  contact: {
    phone: {
      action: 'اتصال',
      actionFor: 'الاتصال بـ {{name}}',
      noApp: 'لا يوجد تطبيق للاتصال. اطلب الرقم {{value}} من هاتف آخر.',
      invalid: 'لا يمكن الاتصال بهذا الرقم. صحّح رقم الهاتف أولًا.',
    },
    email: {
      action: 'إرسال بريد',
      actionFor: 'مراسلة {{name}}',
      noApp: 'لا يوجد تطبيق للبريد. ثبّت تطبيقًا لمراسلة {{value}}.',
      invalid: 'عنوان البريد غير صالح. صحّحه أولًا.',
    },
  },
  role: {
    label: 'الصفة',
    hint: 'في هذا المشروع، مثل: مهندس العميل.',
    edit: 'تعديل الصفة',
  },
  section: {
    emptyTitle: 'لم يُربط أحد بعد',
    emptyMessage: 'اربط العميل والمقاولين لتتصل بهم من هنا.',
  },
  link: {
    title: 'ربط شخص',
    addNew: 'إضافة شخص جديد',
    linked: 'مرتبط',
    confirm: 'ربط',
  },
  unlink: {
    action: 'فك الربط',
    title: 'هل تريد فك ربط {{name}}؟',
    message:
      'يُزال الاسم من هذا المشروع ويبقى في قائمة الأشخاص، ولا تتغير التوقيعات.',
  },
  picker: {
    title: 'اختر شخصًا',
    emptyMessage: 'أغلق هذه القائمة واكتب اسم الحاضر.',
  },
};
