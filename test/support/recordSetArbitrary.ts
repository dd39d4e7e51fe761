import fc from 'fast-check';
import { PERSON_KINDS, PROJECT_STATUSES } from '../../src/domain/entities';

const optional = arbitrary => fc.option(arbitrary, { freq: 3 });
const createRowsArbitrary = (fields, minLength = 0) =>
  fc.array(fc.record(fields), { minLength, maxLength: 3 });

/** Short enough for the smallest text limit. */
const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'aZ9 \n\t"\'\\%?<&جولةً٣\u200F\u2028\uFFFD🏗'),
    fc.integer({ min: 1, max: 0xd7ff }).map(code => String.fromCharCode(code)),
  ),
  minLength: 1,
  maxLength: 25,
});
const dateTime = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const utcOffsetMinutes = fc.integer({ min: -720, max: 840 });
const degrees = limit =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map(value => value / 1e6);
const location = fc.oneof(
  fc.constant({ lat: null, lng: null }),
  fc.record({ lat: degrees(90), lng: degrees(180) }),
);

const visitFields = {
  visitTypeName: text,
  startedAt: dateTime,
  updatedAt: dateTime,
  utcOffsetMinutes,
  notes: optional(text),
  location,
  checklistItems: createRowsArbitrary({
    label: text,
    done: fc.boolean(),
    doneAt: optional(dateTime),
    sortOrder: fc.integer(),
    issueId: optional(fc.uuid()),
    note: optional(text),
  }),
  photos: createRowsArbitrary({
    isMarked: fc.boolean(),
    hasItem: fc.boolean(),
    caption: optional(text),
    takenAt: dateTime,
    width: fc.integer({ min: 1, max: 2048 }),
    height: fc.integer({ min: 1, max: 2048 }),
  }),
  attendances: createRowsArbitrary({
    hasPerson: fc.boolean(),
    name: text,
    role: optional(text),
    company: optional(text),
    signedAt: dateTime,
    utcOffsetMinutes,
    location,
    accuracyM: optional(fc.double({ min: 0, max: 5000, noNaN: true })),
  }),
};

const recordTree = fc.record({
  projects: createRowsArbitrary({
    name: text,
    code: optional(text),
    description: optional(text),
    status: fc.constantFrom(...PROJECT_STATUSES),
    addressText: optional(text),
    location,
    createdAt: dateTime,
    updatedAt: dateTime,
    lastVisitAt: fc.constant(null),
    lastVisitNumber: fc.nat(20),
    role: optional(text),
    visits: createRowsArbitrary(visitFields),
  }),
  visitTypes: createRowsArbitrary(
    {
      name: text,
      archived: fc.boolean(),
      sortOrder: fc.integer(),
      items: createRowsArbitrary({ label: text, sortOrder: fc.integer() }),
    },
    1,
  ),
  people: createRowsArbitrary({
    name: text,
    kind: fc.constantFrom(...PERSON_KINDS),
    company: optional(text),
    phone: optional(text),
    email: optional(text),
    notes: optional(text),
  }),
  settings: fc.record({
    staleDays: fc.integer({ min: 1, max: 365 }),
    notificationsOn: fc.boolean(),
    lastStaleCheckAt: optional(dateTime),
    authorName: optional(text),
    authorCompany: optional(text),
  }),
});

function addIds(rows, prefix, parentFields = {}) {
  return rows.map((row, index) => ({
    ...row,
    ...row.location,
    ...parentFields,
    id: `${prefix}-${index}`,
  }));
}

/** The rows keep the tree's extra fields, which no column stores. */
function flattenTree(tree) {
  const projects = addIds(tree.projects, 'project');
  const visitTypes = addIds(tree.visitTypes, 'type');
  const people = addIds(tree.people, 'person');
  const visits = projects.flatMap(({ id: projectId, visits: rows }) =>
    addIds(rows, `${projectId}-visit`, { projectId }).map((visit, index) => ({
      ...visit,
      number: index * 2 + 1,
      visitTypeId: visitTypes[index % visitTypes.length].id,
    })),
  );
  const listVisitRows = name =>
    visits.flatMap(visit =>
      addIds(visit[name], `${visit.id}-${name}`, { visitId: visit.id }),
    );
  const checklistItems = listVisitRows('checklistItems');
  const findItemId = ({ visitId }) =>
    checklistItems.find(item => item.visitId === visitId)?.id;

  return {
    settings: tree.settings,
    projects,
    visitTypes,
    people,
    visits,
    checklistItems,
    visitTypeItems: visitTypes.flatMap(({ id, items }) =>
      addIds(items, `${id}-item`, { visitTypeId: id }),
    ),
    projectPeople: projects.flatMap(({ id: projectId, role }) =>
      people.map(({ id: personId }) => ({ projectId, personId, role })),
    ),
    photos: listVisitRows('photos').map(photo => ({
      ...photo,
      checklistItemId: (photo.hasItem && findItemId(photo)) || null,
      originalPath: `photos/${photo.id}.jpg`,
      markedPath: photo.isMarked ? `photos/${photo.id}-marked.jpg` : null,
    })),
    attendances: listVisitRows('attendances').map(attendance => ({
      ...attendance,
      personId: (attendance.hasPerson && people[0]?.id) || null,
      signaturePath: `signatures/${attendance.id}.png`,
    })),
  };
}

/** A consistent record set in which every field varies. */
export const recordSetArbitrary = recordTree.map(flattenTree);
