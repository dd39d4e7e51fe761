import type { ProjectStatus } from '../../src/domain/entities';
import type { DemoPerson, DemoText } from './demoDirectory';
import { FLANGE_LABEL, PANEL_LABEL, PEOPLE } from './demoDirectory';
import type { SceneName } from './pictures/pictures';

export interface DemoIssue {
  label: DemoText;
  note: DemoText;
  sceneName: SceneName;
  /** The issue is in this visit and the next one. */
  firstVisitNumber: number;
  isResolved: boolean;
}

export interface DemoProject {
  name: DemoText;
  code: string;
  status: ProjectStatus;
  description?: DemoText;
  address: DemoText;
  position?: { lat: number; lng: number };
  people: DemoPerson[];
  /** Visits are a week apart. */
  visitCount: number;
  daysSinceLastVisit: number;
  lastVisitNotes?: DemoText;
  sceneNames: SceneName[];
  issues?: DemoIssue[];
}

export const PROJECTS: DemoProject[] = [
  {
    name: ['Pump Station 3', 'محطة الضخ 3'],
    code: 'PS-003',
    status: 'active',
    description: [
      'Two duty pumps, one standby pump and a new control room.',
      'مضختان عاملتان ومضخة احتياطية وغرفة تحكم جديدة.',
    ],
    address: ['Al Olaya, Riyadh', 'العليا، الرياض'],
    position: { lat: 24.7136, lng: 46.6753 },
    people: [PEOPLE.noura, PEOPLE.omar],
    visitCount: 12,
    daysSinceLastVisit: 0,
    lastVisitNotes: [
      'Pump 1 ran for 40 minutes at duty pressure. The contractor will replace the gasket on pump 2 this week.',
      'عملت المضخة 1 لمدة 40 دقيقة عند ضغط التشغيل. سيستبدل المقاول حشية المضخة 2 هذا الأسبوع.',
    ],
    sceneNames: ['panel', 'rebar', 'frame', 'pump', 'cableTray', 'trench'],
    issues: [
      {
        label: PANEL_LABEL,
        note: [
          'Breakers 4 to 9 have no labels',
          'القواطع من 4 إلى 9 بلا ملصقات',
        ],
        sceneName: 'panel',
        firstVisitNumber: 8,
        isResolved: true,
      },
      {
        label: FLANGE_LABEL,
        note: [
          'Drip at the lower bolts of pump 2',
          'تنقيط عند البراغي السفلية للمضخة 2',
        ],
        sceneName: 'flange',
        firstVisitNumber: 11,
        isResolved: false,
      },
    ],
  },
  {
    name: ['Sidra Gate Villas', 'فلل بوابة السدرة'],
    code: 'SG-40',
    status: 'active',
    description: [
      'Fourteen villas, shell and core.',
      'أعمال العظم لأربع عشرة فيلا.',
    ],
    address: ['Al Narjis, Riyadh', 'النرجس، الرياض'],
    position: { lat: 24.871204, lng: 46.651877 },
    people: [PEOPLE.reem, PEOPLE.yousef, PEOPLE.salma],
    visitCount: 6,
    daysSinceLastVisit: 1,
    sceneNames: ['frame', 'rebar', 'trench', 'cableTray'],
  },
  {
    name: ['Airport Road Water Main', 'خط مياه طريق المطار'],
    code: 'WM-212',
    status: 'active',
    address: ['Airport Road, Riyadh', 'طريق المطار، الرياض'],
    position: { lat: 24.835912, lng: 46.728451 },
    people: [PEOPLE.noura, PEOPLE.omar],
    visitCount: 4,
    daysSinceLastVisit: 4,
    sceneNames: ['trench', 'flange', 'rebar'],
  },
  {
    name: ['Warehouse 7 Fire Pumps', 'مضخات الحريق للمستودع 7'],
    code: 'WH-07',
    status: 'active',
    address: ['Al Sulay, Riyadh', 'السلي، الرياض'],
    people: [PEOPLE.huda, PEOPLE.anil],
    visitCount: 2,
    daysSinceLastVisit: 9,
    sceneNames: ['pump', 'panel', 'cableTray'],
  },
  {
    name: ['North Ring School', 'مدرسة الدائري الشمالي'],
    code: 'NRS-21',
    status: 'active',
    description: [
      'A 24-classroom block and a sports hall.',
      'مبنى من 24 فصلًا وصالة رياضية.',
    ],
    address: ['Al Nafal, Riyadh', 'النفل، الرياض'],
    position: { lat: 24.781533, lng: 46.673019 },
    people: [PEOPLE.faisal, PEOPLE.yousef],
    visitCount: 5,
    daysSinceLastVisit: 19,
    sceneNames: ['frame', 'rebar', 'cableTray', 'crack'],
  },
  {
    name: ['Reservoir Retaining Wall', 'الجدار الاستنادي للخزان'],
    code: 'RW-18',
    status: 'active',
    address: ['Dirab, Riyadh', 'ديراب، الرياض'],
    position: { lat: 24.492846, lng: 46.618302 },
    people: [PEOPLE.noura, PEOPLE.salma],
    visitCount: 3,
    daysSinceLastVisit: 26,
    sceneNames: ['rebar', 'trench', 'frame'],
    issues: [
      {
        label: ['Wall face free of cracks', 'واجهة الجدار خالية من الشروخ'],
        note: [
          '0.4 mm crack in bay 3; gauge fitted',
          'شرخ بعرض 0.4 مم في الجزء 3، ورُكّب مقياس',
        ],
        sceneName: 'crack',
        firstVisitNumber: 2,
        isResolved: false,
      },
    ],
  },
  {
    name: ['Cold Store Extension', 'توسعة مخزن التبريد'],
    code: 'CS-114',
    status: 'on_hold',
    description: [
      'Waiting for the revised power supply permit.',
      'بانتظار تصريح التغذية الكهربائية المعدّل.',
    ],
    address: ['Industrial Area, Al Kharj', 'المنطقة الصناعية، الخرج'],
    position: { lat: 24.148772, lng: 47.305114 },
    people: [PEOPLE.huda, PEOPLE.omar],
    visitCount: 3,
    daysSinceLastVisit: 2,
    sceneNames: ['rebar', 'frame', 'trench'],
  },
  {
    name: ['Substation B Upgrade', 'تطوير المحطة الفرعية ب'],
    code: 'SB-07',
    status: 'completed',
    address: ['Al Malaz, Riyadh', 'الملز، الرياض'],
    position: { lat: 24.666391, lng: 46.735528 },
    people: [PEOPLE.tariq, PEOPLE.anil],
    visitCount: 5,
    daysSinceLastVisit: 3,
    sceneNames: ['panel', 'cableTray', 'trench'],
  },
  {
    name: ['Library Chiller Room', 'غرفة مبرّدات المكتبة'],
    code: 'LC-02',
    status: 'completed',
    address: ['Al Rawdah, Riyadh', 'الروضة، الرياض'],
    position: { lat: 24.735067, lng: 46.770243 },
    people: [PEOPLE.faisal, PEOPLE.anil],
    visitCount: 3,
    daysSinceLastVisit: 131,
    sceneNames: ['pump', 'flange', 'panel'],
  },
];
