import type { PersonKind } from '../../src/domain/entities';
import type { SceneName } from './pictures/pictures';

/** All demo names are fictional. */
export type DemoText = [english: string, arabic: string];

export interface DemoPerson {
  name: DemoText;
  kind: PersonKind;
  company: DemoText;
  role: DemoText;
}

export interface DemoVisitType {
  name: DemoText;
  labels: DemoText[];
  notes: DemoText[];
}

const RUKN: DemoText = ['Rukn Contracting', 'ركن للمقاولات'];
const CLIENT_REPRESENTATIVE: DemoText = [
  'Client representative',
  'ممثل العميل',
];

export const AUTHOR = {
  name: ['Layla Mansour', 'ليلى منصور'],
  company: ['Mizan Engineering', 'ميزان للاستشارات الهندسية'],
} satisfies Record<string, DemoText>;

export const PEOPLE = {
  noura: {
    name: ['Noura Salem', 'نورة سالم'],
    kind: 'client',
    company: ['Eastern Water Co.', 'شركة المياه الشرقية'],
    role: ['Client engineer', 'مهندسة العميل'],
  },
  omar: {
    name: ['Omar Haddad', 'عمر حداد'],
    kind: 'contractor',
    company: RUKN,
    role: ['Site foreman', 'مراقب الموقع'],
  },
  faisal: {
    name: ['Faisal Nasser', 'فيصل ناصر'],
    kind: 'client',
    company: ['Education Works', 'مشاريع التعليم'],
    role: CLIENT_REPRESENTATIVE,
  },
  huda: {
    name: ['Huda Karim', 'هدى كريم'],
    kind: 'client',
    company: ['Wadi Foods', 'أغذية الوادي'],
    role: ['Facilities manager', 'مديرة المرافق'],
  },
  tariq: {
    name: ['Tariq Saleh', 'طارق صالح'],
    kind: 'client',
    company: ['Gulf Grid', 'شبكة الخليج'],
    role: ['Electrical engineer', 'مهندس كهرباء'],
  },
  reem: {
    name: ['Reem Othman', 'ريم عثمان'],
    kind: 'client',
    company: ['Sidra Gate Homes', 'مساكن بوابة السدرة'],
    role: ['Project manager', 'مديرة المشروع'],
  },
  yousef: {
    name: ['Yousef Darwish', 'يوسف درويش'],
    kind: 'contractor',
    company: ['Asas Builders', 'أساس للبناء'],
    role: ['Site engineer', 'مهندس الموقع'],
  },
  anil: {
    name: ['Anil Menon', 'أنيل مينون'],
    kind: 'contractor',
    company: ['Tayyar Electrical', 'تيار للأعمال الكهربائية'],
    role: ['Electrical supervisor', 'مشرف الكهرباء'],
  },
  salma: {
    name: ['Salma Idris', 'سلمى إدريس'],
    kind: 'other',
    company: ['Diqqa Testing Lab', 'مختبر دقة للفحص'],
    role: ['Materials inspector', 'مفتشة مواد'],
  },
} satisfies Record<string, DemoPerson>;

export const FLANGE_LABEL: DemoText = [
  'Flange joints free of leaks',
  'وصلات الفلنجات خالية من التسرب',
];
export const PANEL_LABEL: DemoText = [
  'Panel labels fitted',
  'ملصقات اللوحة مثبتة',
];

export const VISIT_TYPES = {
  inspection: {
    name: ['Inspection', 'تفتيش'],
    labels: [
      ['Site access is safe', 'مدخل الموقع آمن'],
      ['Equipment bases grouted', 'قواعد المعدات محقونة'],
      PANEL_LABEL,
      ['Cable trays earthed', 'حوامل الكابلات مؤرضة'],
    ],
    notes: [
      [
        'Work matches the approved drawings. Concrete cubes were sent to the lab.',
        'الأعمال مطابقة للمخططات المعتمدة. أُرسلت مكعبات الخرسانة إلى المختبر.',
      ],
      [
        'Walked the site with the foreman. Barriers at the east gate were moved back into position.',
        'جولة في الموقع مع المراقب. أُعيدت حواجز البوابة الشرقية إلى مكانها.',
      ],
    ],
  },
  progress: {
    name: ['Progress review', 'متابعة الإنجاز'],
    labels: [
      ['Work is on programme', 'الأعمال تسير وفق الجدول الزمني'],
      ['Materials delivered and stored', 'المواد مورّدة ومخزّنة'],
      ['Crew matches the plan', 'العمالة مطابقة للخطة'],
      ['Next two weeks agreed', 'خطة الأسبوعين القادمين معتمدة'],
    ],
    notes: [
      [
        'Two days behind after the dust storm. A second crew starts on Sunday.',
        'تأخر يومين بسبب العاصفة الرملية. يبدأ فريق ثانٍ يوم الأحد.',
      ],
      [
        'Steel delivery arrived in full. The next pour is booked for Wednesday morning.',
        'وصلت شحنة الحديد كاملة. الصبّة القادمة صباح الأربعاء.',
      ],
    ],
  },
  handover: {
    name: ['Handover', 'تسليم'],
    labels: [
      ['Snag list closed', 'قائمة الملاحظات مغلقة'],
      ['As-built drawings received', 'مخططات التنفيذ الفعلي مستلمة'],
      ['Operators trained', 'تم تدريب المشغّلين'],
      ['Keys and manuals handed over', 'تم تسليم المفاتيح والأدلة'],
    ],
    notes: [
      [
        'Accepted with no remarks. The 12-month warranty starts today.',
        'تم الاستلام دون ملاحظات. يبدأ الضمان اليوم ولمدة 12 شهرًا.',
      ],
    ],
  },
} satisfies Record<string, DemoVisitType>;

export const CAPTIONS: Record<SceneName, DemoText> = {
  flange: ['Discharge flange of pump 2', 'فلنجة الطرد للمضخة 2'],
  pump: ['Pump set on its base', 'المضخة على قاعدتها'],
  panel: ['Main control panel', 'لوحة التحكم الرئيسية'],
  cableTray: ['Cable tray, north wall', 'حامل الكابلات عند الجدار الشمالي'],
  frame: ['Frame seen from the gate', 'الهيكل من جهة البوابة'],
  rebar: ['Slab reinforcement before the pour', 'تسليح البلاطة قبل الصب'],
  crack: [
    'Crack gauge on the retaining wall',
    'مقياس الشرخ على الجدار الاستنادي',
  ],
  trench: ['Main line before backfill', 'الخط الرئيسي قبل الردم'],
};
