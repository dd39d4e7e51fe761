import {
  buildAttendance,
  buildChecklistItem,
  buildLink,
  buildPerson,
  buildPhoto,
  buildVisit,
} from '../../test/support/records';
import {
  buildMany,
  extractText,
  printVisitReport,
} from '../../test/support/reports';

const splitIntoBlocks = html => html.split('<div class="keep">').slice(1);

describe('the header', () => {
  test('names the project, the visit, the client and the author', async () => {
    const client = buildPerson({ company: 'Eastern Water Co.' });

    const { text } = await printVisitReport({
      projectFields: { code: 'PS-003', lat: 24.7136, lng: 46.6753 },
      visitFields: { number: 12 },
      buildTables: (_visit, project) => ({
        people: [client],
        projectPeople: [buildLink(project, client)],
        settings: { authorName: 'Layla Mansour', authorCompany: 'Mizan' },
      }),
    });

    expect(text).toContain(
      'Pump Station 3 Visit 12 PS-003 · 24.713600, 46.675300 Inspection',
    );
    expect(text).toContain(
      'Date Jan 9, 2027, 9:40 AM Client Eastern Water Co. Prepared by Layla Mansour Mizan',
    );
  });

  test.each([
    ['after', '2027-01-09T08:00:00.000Z', true],
    ['before', '2027-01-09T06:00:00.000Z', false],
  ])(
    '"Last edited" follows an edit %s the signature',
    async (_order, updatedAt, isExpected) => {
      const { text } = await printVisitReport({
        visitFields: { updatedAt },
        buildTables: visit => ({ attendances: [buildAttendance(visit)] }),
      });

      expect(/Last edited Jan 9, 2027, .* UTC\+3/.test(text)).toBe(isExpected);
    },
  );

  test.each(['en-SA', 'ar-SA-u-ca-islamic-umalqura'])(
    'and the file name have a Gregorian date in ASCII digits in %s',
    async languageTag => {
      const { text, path } = await printVisitReport({
        languageTag,
        visitFields: { startedAt: '2026-03-01T07:00:00.000Z' },
      });

      expect(text).toMatch(/Mar 1, 2026|1 مارس 2026/);
      expect(path).toMatch(/ 1 - 2026-03-01\.pdf$/);
    },
  );
});

test('an empty visit has no sections, and says that nothing was recorded', async () => {
  const { html, text } = await printVisitReport();

  expect(html).not.toContain('<h2>');
  expect(text).toContain('No checklist, notes, photos or signatures');
});

describe('an issue', () => {
  /** The issue is open at visits 1 and 2, and fixed at visit 3. */
  function printIssueHistory(number) {
    return printVisitReport({
      visitFields: { number },
      buildTables(visit, project) {
        const visits = [1, 2, 3].map(otherNumber =>
          otherNumber === number
            ? visit
            : buildVisit(project, { number: otherNumber }),
        );
        const checklistItems = visits.map(copy =>
          buildChecklistItem(copy, {
            label: 'Flange',
            issueId: 'leak',
            note: `Note ${copy.number}`,
            done: copy.number === 3,
          }),
        );
        return { visits, checklistItems };
      },
    });
  }

  test.each([
    [1, 'Flange New issue Note 1'],
    [2, 'Flange Open since visit 1 Note 2'],
    [3, 'Flange Fixed in this visit Note 3'],
  ])('is shown as it stood at visit %i', async (number, expectedText) => {
    expect((await printIssueHistory(number)).text).toContain(expectedText);
  });

  test('comes before the checklist, with the numbers of its photos', async () => {
    const { text } = await printVisitReport({
      buildTables: visit => ({
        checklistItems: [
          buildChecklistItem(visit, { id: 'item', issueId: 'leak' }),
        ],
        photos: ['item', null, 'item'].map(checklistItemId =>
          buildPhoto(visit, { checklistItemId }),
        ),
      }),
    });

    expect(text).toContain('New issue Photos 1 and 3 Checklist');
  });
});

test.each([
  ['2027-01-09T06:42:00.000Z', 'Site access is safe 9:42 AM'],
  ['2027-01-09T21:05:00.000Z', 'Site access is safe Jan 10, 2027, 12:05 AM'],
])('a tick at %s reads "%s"', async (doneAt, expectedText) => {
  const { text } = await printVisitReport({
    buildTables: visit => ({
      checklistItems: [buildChecklistItem(visit, { done: true, doneAt })],
    }),
  });

  expect(text).toContain(expectedText);
});

test.each([
  [{ lat: -24.5, lng: 46.25, accuracyM: 6 }, '-24.500000, 46.250000 ±6 m'],
  [{}, 'Location not available'],
])(
  'a signature has its own time offset and the location %j',
  async (location, expectedLocation) => {
    const fields = { role: 'Foreman', company: 'Rukn', utcOffsetMinutes: 240 };

    const { text } = await printVisitReport({
      buildTables: visit => ({
        attendances: [buildAttendance(visit, { ...fields, ...location })],
      }),
    });

    expect(text).toContain(
      `Omar Haddad Foreman · Rukn Jan 9, 2027, 10:40 AM UTC+4 ${expectedLocation}`,
    );
  },
);

describe('typed text', () => {
  test.each(['en', 'ar'])(
    'takes its direction from each line in an %s report',
    async languageTag => {
      const { html } = await printVisitReport({
        languageTag,
        visitFields: { notes: 'تم فحص العمود C-12.\nCheck slab (level 2).' },
      });

      const lines = [...html.matchAll(/<p dir="(\w+)">([^]*?)<\/p>/g)];
      expect(lines.map(([, dir, line]) => [dir, extractText(line)])).toEqual([
        ['rtl', 'تم فحص العمود C-12.'],
        ['ltr', 'Check slab (level 2).'],
      ]);
    },
  );

  test('is printed whole and literally when it is long', async () => {
    const line = 'gap <5 mm & level';

    const { text } = await printVisitReport({
      visitFields: { notes: `${line}\n`.repeat(1_100) },
    });

    expect(text.split(line)).toHaveLength(1_101);
  });

  test('stays text in every field', async () => {
    const tag = '"><script>{{count}}$t(common.appName)';

    const { html, text } = await printVisitReport({
      projectFields: { name: tag, code: tag, addressText: tag },
      visitFields: { visitTypeName: tag, notes: tag },
      buildTables: visit => ({
        checklistItems: [buildChecklistItem(visit, { label: tag, note: tag })],
        photos: [buildPhoto(visit, { caption: tag })],
        attendances: [
          buildAttendance(visit, { name: tag, role: tag, company: tag }),
        ],
        settings: { authorName: tag, authorCompany: tag },
      }),
    });

    expect(html).not.toContain('<script');
    expect(text.split(tag)).toHaveLength(14);
  });
});

test('the page may load only embedded images, fonts and styles', async () => {
  const { html } = await printVisitReport();

  expect(html).toContain(
    `content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"`,
  );
});

test('each row of photos or signatures is one unbreakable block, the first with its heading', async () => {
  const { html } = await printVisitReport({
    buildTables: visit => ({
      photos: buildMany(7, () => buildPhoto(visit, { width: 48, height: 64 })),
      attendances: buildMany(3, () => buildAttendance(visit)),
    }),
  });

  const blocks = splitIntoBlocks(html).map(block => ({
    heading: /<h2>(.*)<\/h2>/.exec(block)?.[1],
    imageCount: block.match(/<img/g).length,
  }));
  expect(blocks).toEqual([
    { heading: 'Photos', imageCount: 3 },
    { imageCount: 3 },
    { imageCount: 1 },
    { heading: 'Attendees', imageCount: 2 },
    { imageCount: 1 },
  ]);
});
