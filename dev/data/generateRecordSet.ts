import type {
  Person,
  Project,
  RecordSet,
  Visit,
} from '../../src/domain/entities';
import { CAPTIONS, PEOPLE, VISIT_TYPES } from './demoDirectory';
import { PROJECTS } from './demoProjects';
import type { Random } from './random';
import { createRandom } from './random';
import { createEmptyRecordSet, getCyclicItem } from './seedSet';

const SCALES = { usual: 1, large: 10 };
const ITEMS_PER_VISIT = 15;
const PHOTOS_PER_VISIT = 15;
const PEOPLE_PER_PROJECT = 3;
/** Every fifth visit raises an issue, which the next visit resolves. */
const ISSUE_INTERVAL = 5;
const UTC_OFFSET_MINUTES = 180;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const STATUSES = [
  'active',
  'active',
  'active',
  'on_hold',
  'completed',
] as const;

// Each text is flattened into its English and Arabic versions.
const LABELS = Object.values(VISIT_TYPES).flatMap(type => type.labels.flat());
const NOTES = Object.values(VISIT_TYPES).flatMap(type => type.notes.flat());
const PHOTO_CAPTIONS = Object.values(CAPTIONS).flat();
const ROLES = Object.values(PEOPLE).flatMap(person => person.role);

export type RecordSetSize = keyof typeof SCALES;

interface GeneratorContext {
  records: RecordSet;
  random: Random;
  nowMs: number;
}

/**
 * Equal arguments give equal records. `usual` has 20 projects, 200 people, 200
 * visits, 3,000 checklist items, 3,000 photos and 600 attendances, and `large`
 * ten times that. The first project has a quarter of the visits.
 */
export function generateRecordSet(
  size: RecordSetSize,
  { seed = 1, now = new Date('2027-01-10T09:00:00Z') } = {},
): RecordSet {
  const scale = SCALES[size];
  const context = {
    records: createEmptyRecordSet(),
    random: createRandom(seed),
    nowMs: now.getTime(),
  };
  addVisitTypes(context);
  for (let index = 0; index < 200 * scale; index++) {
    addPerson(context, index);
  }

  addProject(context, 0, 50 * scale);
  const otherProjectCount = 20 * scale - 1;
  for (let index = 0; index < otherProjectCount; index++) {
    // Divides the remaining visits evenly, with no remainder.
    const visitCount = Math.floor((150 * scale + index) / otherProjectCount);
    addProject(context, index + 1, visitCount);
  }
  return context.records;
}

const formatTime = (timeMs: number) => new Date(timeMs).toISOString();

function addVisitTypes({ records, random }: GeneratorContext) {
  Object.values(VISIT_TYPES).forEach((type, index) => {
    const id = random.createId();
    records.visitTypes.push({
      id,
      name: getCyclicItem(type.name, index),
      archived: false,
      sortOrder: index,
    });
    for (let sortOrder = 0; sortOrder < ITEMS_PER_VISIT; sortOrder++) {
      records.visitTypeItems.push({
        id: random.createId(),
        visitTypeId: id,
        label: getCyclicItem(LABELS, sortOrder),
        sortOrder,
      });
    }
  });
}

function addPerson({ records, random }: GeneratorContext, index: number) {
  const templates = Object.values(PEOPLE);
  const pickNamePart = (partIndex: number) =>
    getCyclicItem(random.pickItem(templates).name, index).split(' ')[partIndex];
  const { kind, company } = random.pickItem(templates);
  records.people.push({
    id: random.createId(),
    name: `${pickNamePart(0)} ${pickNamePart(1)}`,
    kind,
    company: getCyclicItem(company, index),
    phone: `+966 50 000 ${String(index).padStart(4, '0')}`,
    email: `contact${index}@example.com`,
    notes: null,
  });
}

function addProject(
  context: GeneratorContext,
  index: number,
  visitCount: number,
) {
  const { records, random, nowMs } = context;
  const template = getCyclicItem(PROJECTS, index);
  const idleDayCount = index === 0 ? 0 : 1 + random.getInteger(20);
  const lastVisitMs = nowMs - idleDayCount * DAY_MS - 120 * MINUTE_MS;
  const intervalMs = Math.floor((330 * DAY_MS) / visitCount);
  const createdAt = formatTime(lastVisitMs - visitCount * intervalMs);
  const project: Project = {
    id: random.createId(),
    name: `${getCyclicItem(template.name, index)} (${index + 1})`,
    code: `PRJ-${String(index + 1).padStart(3, '0')}`,
    description: random.pickItem(NOTES),
    status: getCyclicItem(STATUSES, index),
    addressText: getCyclicItem(template.address, index),
    lat: template.position?.lat ?? null,
    lng: template.position?.lng ?? null,
    createdAt,
    updatedAt: createdAt,
    lastVisitAt: formatTime(lastVisitMs),
    lastVisitNumber: visitCount,
  };
  records.projects.push(project);

  const firstIndex = index * PEOPLE_PER_PROJECT;
  const people = records.people.slice(
    firstIndex,
    firstIndex + PEOPLE_PER_PROJECT,
  );
  for (const { id: personId } of people) {
    records.projectPeople.push({
      projectId: project.id,
      personId,
      role: random.pickItem(ROLES),
    });
  }

  let carriedIssueId: string | null = null;
  for (let number = 1; number <= visitCount; number++) {
    const startedMs = lastVisitMs - (visitCount - number) * intervalMs;
    const visit = addVisit(context, project, number, startedMs);
    // The newest visit of every other project leaves an issue open.
    const raisesIssue =
      number % ISSUE_INTERVAL === 0 ||
      (number === visitCount && index % 2 === 0);
    const raisedIssueId = raisesIssue ? random.createId() : null;
    addChecklist(context, visit, { carriedIssueId, raisedIssueId });
    carriedIssueId = raisedIssueId;
    addPhotos(context, visit);
    people.forEach(person => addAttendance(context, visit, person));
  }
}

function addVisit(
  { records, random }: GeneratorContext,
  project: Project,
  number: number,
  startedMs: number,
): Visit {
  const type = random.pickItem(records.visitTypes);
  const visit: Visit = {
    id: random.createId(),
    projectId: project.id,
    number,
    visitTypeId: type.id,
    visitTypeName: type.name,
    startedAt: formatTime(startedMs),
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    notes: `${random.pickItem(NOTES)}\n${random.pickItem(NOTES)}`,
    lat: project.lat,
    lng: project.lng,
    updatedAt: formatTime(startedMs + 60 * MINUTE_MS),
  };
  records.visits.push(visit);
  return visit;
}

function addChecklist(
  { records, random }: GeneratorContext,
  visit: Visit,
  {
    carriedIssueId,
    raisedIssueId,
  }: Record<'carriedIssueId' | 'raisedIssueId', string | null>,
) {
  // An issue keeps its label, so its index follows the visit that raised it.
  const raisedIndex = visit.number % ITEMS_PER_VISIT;
  const carriedIndex = (visit.number - 1) % ITEMS_PER_VISIT;
  const issueIds = new Map([
    [raisedIndex, raisedIssueId],
    [carriedIndex, carriedIssueId],
  ]);
  for (let sortOrder = 0; sortOrder < ITEMS_PER_VISIT; sortOrder++) {
    const issueId = issueIds.get(sortOrder) ?? null;
    const done = issueId
      ? issueId === carriedIssueId
      : random.getInteger(5) > 0;
    records.checklistItems.push({
      id: random.createId(),
      visitId: visit.id,
      label: getCyclicItem(LABELS, sortOrder),
      done,
      doneAt: done ? visit.updatedAt : null,
      sortOrder,
      issueId,
      note: issueId ? random.pickItem(NOTES) : null,
    });
  }
}

/** Call it after addChecklist, whose issues get the first photo. */
function addPhotos({ records, random }: GeneratorContext, visit: Visit) {
  const issueItem = records.checklistItems
    .slice(-ITEMS_PER_VISIT)
    .find(item => item.issueId);
  for (let index = 0; index < PHOTOS_PER_VISIT; index++) {
    records.photos.push({
      id: random.createId(),
      visitId: visit.id,
      checklistItemId: index === 0 && issueItem ? issueItem.id : null,
      originalPath: `photos/${random.createId()}.jpg`,
      markedPath: index === 0 ? `photos/${random.createId()}.jpg` : null,
      caption: index % 3 === 0 ? random.pickItem(PHOTO_CAPTIONS) : null,
      takenAt: formatTime(Date.parse(visit.startedAt) + index * MINUTE_MS),
      width: 2048,
      height: 1536,
    });
  }
}

function addAttendance(
  { records, random }: GeneratorContext,
  visit: Visit,
  person: Person,
) {
  records.attendances.push({
    id: random.createId(),
    visitId: visit.id,
    personId: person.id,
    name: person.name,
    role: random.pickItem(ROLES),
    company: person.company,
    signaturePath: `signatures/${random.createId()}.png`,
    signedAt: formatTime(Date.parse(visit.updatedAt) + 10 * MINUTE_MS),
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    lat: visit.lat,
    lng: visit.lng,
    accuracyM: visit.lat === null ? null : 4 + random.getInteger(20),
  });
}
