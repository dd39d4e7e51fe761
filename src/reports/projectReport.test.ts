import {
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildPhoto,
  buildVisit,
} from '../../test/support/records';
import { buildMany, printReport, seedVisit } from '../../test/support/reports';

async function printProjectReport(options) {
  const { device, project } = await seedVisit(options);
  return printReport(device, { projectId: project.id });
}

const buildVisits = (project, count) =>
  buildMany(count, index => buildVisit(project, { number: index + 1 }));

test('a project without visits says so', async () => {
  const { text } = await printProjectReport({
    buildTables: () => ({ visits: [] }),
  });

  expect(text).toContain('No visits have been recorded yet.');
});

test('the file name has the project and the day of the report', async () => {
  const { path } = await printProjectReport();

  expect(path).toMatch(/\/Pump Station 3 - Project report - 2027-01-10\.pdf$/);
});

test('a linked person has their role, and a left-to-right phone number in Arabic', async () => {
  const person = buildPerson({ phone: '+966 50 123 4567' });

  const { html, text } = await printProjectReport({
    languageTag: 'ar',
    buildTables: (_visit, project) => ({
      people: [person],
      projectPeople: [buildLink(project, person, 'مهندسة العميل')],
    }),
  });

  expect(text).toContain('Noura Salem مهندسة العميل');
  expect(html).toContain('\u2066+966 50 123 4567\u2069');
});

test('only open issues are listed', async () => {
  const { text } = await printProjectReport({
    buildTables: visit => ({
      checklistItems: [
        buildChecklistItem(visit, { label: 'Leak', issueId: 'leak' }),
        buildChecklistItem(visit, {
          label: 'Crack',
          issueId: 'crack',
          done: true,
        }),
      ],
    }),
  });

  expect(text).toContain('Open issues Leak Open since visit 1 Visits');
});

test('visits come newest first', async () => {
  const { text } = await printProjectReport({
    buildTables: (_visit, project) => ({ visits: buildVisits(project, 3) }),
  });

  expect(text.match(/Visit \d/g)).toEqual(['Visit 3', 'Visit 2', 'Visit 1']);
});

test('a visit shows its first 4 photos, and how many it has', async () => {
  const { text, images } = await printProjectReport({
    buildTables: visit => ({
      photos: buildMany(30, index =>
        buildPhoto(visit, { caption: `P${index}` }),
      ),
    }),
  });

  expect(images).toHaveLength(4);
  expect(text).toMatch(/4 of 30 photos P0 P1 P2 P3$/);
});

test('visits older than the newest 100 are listed without photos, and the report says so', async () => {
  const { text, images } = await printProjectReport({
    buildTables(_visit, project) {
      const visits = buildVisits(project, 102);
      return {
        visits,
        photos: visits.slice(0, 3).map(visit => buildPhoto(visit)),
      };
    },
  });

  expect(text.match(/Visit \d+/g)).toHaveLength(102);
  expect(images).toHaveLength(1);
  expect(text).toContain(
    'Those of earlier visits (2) are in each visit’s own report.',
  );
});

test('long notes end at a word, and refer to the visit’s report', async () => {
  const { text } = await printProjectReport({
    visitFields: { notes: 'honeycombing '.repeat(100) },
  });

  expect(text).toContain(
    'honeycombing… The full notes are in the visit’s own report.',
  );
});
