import type { Language } from '../../src/i18n/language';
import type { Clock } from '../../src/services/clock';
import { addDemoVisit } from './addDemoVisit';
import type { DemoContext } from './demoContext';
import {
  DEMO_PEOPLE,
  DEMO_VISIT_TYPES,
  getPastDateTime,
  getPersonId,
  getPosition,
  getVisitTypeId,
} from './demoContext';
import type { DemoPerson, DemoVisitType } from './demoDirectory';
import { AUTHOR } from './demoDirectory';
import type { DemoProject } from './demoProjects';
import { PROJECTS } from './demoProjects';
import type { SeedSet } from './seedSet';
import { createEmptyRecordSet } from './seedSet';

/** Every date is relative to `clock`, and none is in the future. */
export function createDemoSet(language: Language, clock: Clock): SeedSet {
  const context: DemoContext = {
    records: createEmptyRecordSet(),
    pictures: new Map(),
    pictureScale: 2,
    clock,
    translate: ([english, arabic]) => (language === 'ar' ? arabic : english),
  };
  DEMO_PEOPLE.forEach(person => addPerson(context, person));
  DEMO_VISIT_TYPES.forEach(type => addVisitType(context, type));
  PROJECTS.forEach(project => addProject(context, project));
  Object.assign(context.records.settings, {
    authorName: context.translate(AUTHOR.name),
    authorCompany: context.translate(AUTHOR.company),
    lastBackupAt: getPastDateTime(clock, 6, 1_050),
  });
  return context;
}

function addPerson({ records, translate }: DemoContext, person: DemoPerson) {
  records.people.push({
    id: getPersonId(person),
    name: translate(person.name),
    kind: person.kind,
    company: translate(person.company),
    phone: `+966 50 000 000${records.people.length + 1}`,
    email: `${person.name[0].toLowerCase().replace(' ', '.')}@example.com`,
    notes: null,
  });
}

function addVisitType(
  { records, translate }: DemoContext,
  type: DemoVisitType,
) {
  const id = getVisitTypeId(type);
  records.visitTypes.push({
    id,
    name: translate(type.name),
    archived: false,
    sortOrder: records.visitTypes.length,
  });
  type.labels.forEach((label, sortOrder) =>
    records.visitTypeItems.push({
      id: `${id}-${sortOrder}`,
      visitTypeId: id,
      label: translate(label),
      sortOrder,
    }),
  );
}

function addProject(context: DemoContext, project: DemoProject) {
  const { records, translate, clock } = context;
  const { code: id, visitCount, daysSinceLastVisit } = project;
  const visits = Array.from({ length: visitCount }, (_, index) =>
    addDemoVisit(context, project, index + 1),
  );
  const createdAt = getPastDateTime(
    clock,
    daysSinceLastVisit + visitCount * 7,
    540,
  );
  records.projects.push({
    id,
    name: translate(project.name),
    code: project.code,
    description: project.description ? translate(project.description) : null,
    status: project.status,
    addressText: translate(project.address),
    ...getPosition(project),
    createdAt,
    updatedAt: createdAt,
    lastVisitAt: visits.at(-1)?.startedAt ?? null,
    lastVisitNumber: visitCount,
  });
  for (const person of project.people) {
    records.projectPeople.push({
      projectId: id,
      personId: getPersonId(person),
      role: translate(person.role),
    });
  }
}
