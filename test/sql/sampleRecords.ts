import { VISIT_LIMITS } from '../../src/domain/limits';
import {
  buildAttendance,
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildPhoto,
  buildProject,
  buildVisit,
  buildVisitType,
  buildVisitTypeItems,
} from '../support/records';

export const STALE_CUTOFF = '2027-01-05T00:00:00.000Z';
const EARLIER = '2026-12-01T08:00:00.000Z';

export const visitType = buildVisitType();
export const unusedType = buildVisitType({ archived: true, sortOrder: 1 });
export const project = buildProject({
  name: 'محطة الضخ 3',
  code: "PS-3 100%_'",
  lat: 24.7136,
  lng: -46.6753,
});
const staleProject = buildProject({ name: 'Depot', createdAt: EARLIER });
const heldProject = buildProject({ name: 'Bridge', status: 'on_hold' });

const visitTypeId = visitType.id;
const firstVisit = buildVisit(project, { visitTypeId, startedAt: EARLIER });
export const visit = buildVisit(project, { visitTypeId, number: 2 });
export const fullVisit = buildVisit(heldProject, { visitTypeId });

export const item = buildChecklistItem(visit, {
  issueId: 'open',
  note: 'Still leaking',
});
/** Enough rows to reach SQLite's limits on variables and on terms in one statement. */
export const fullChecklist = Array.from(
  { length: VISIT_LIMITS.checklistItems },
  (_value, sortOrder) => buildChecklistItem(fullVisit, { sortOrder }),
);

export const photo = buildPhoto(visit, {
  checklistItemId: item.id,
  markedPath: 'photos/marked.jpg',
});
export const person = buildPerson({ company: 'Gulf', phone: '050 123 4567' });
const contractor = buildPerson({ name: 'أحمد', kind: 'contractor' });
export const attendance = buildAttendance(visit, {
  personId: person.id,
  accuracyM: 4.5,
});
export const pendingPhoto = {
  id: 'pending',
  visitId: visit.id,
  checklistItemId: item.id,
  sourcePath: null,
  createdAt: EARLIER,
};

export const SAMPLE_RECORDS = {
  projects: [project, staleProject, heldProject],
  visitTypes: [visitType, unusedType],
  visitTypeItems: buildVisitTypeItems(unusedType, ['Access', 'Valves']),
  visits: [firstVisit, visit, fullVisit],
  checklistItems: [
    item,
    buildChecklistItem(visit, { issueId: 'fixed', done: true, sortOrder: 1 }),
    buildChecklistItem(visit, { issueId: 'new', sortOrder: 2 }),
    // Stored after its later copy, so that row order cannot stand in for visit order.
    buildChecklistItem(firstVisit, { issueId: 'open', note: 'Leaking' }),
    buildChecklistItem(firstVisit, { issueId: 'fixed', sortOrder: 1 }),
    ...fullChecklist,
  ],
  photos: [buildPhoto(visit), photo, buildPhoto(firstVisit)],
  people: [person, contractor],
  projectPeople: [
    buildLink(project, contractor),
    buildLink(project, person, 'Owner'),
  ],
  attendances: [attendance, buildAttendance(firstVisit)],
  settings: { staleDays: 30, notifiedProjectIds: [staleProject.id] },
};
