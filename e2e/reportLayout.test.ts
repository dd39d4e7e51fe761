import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { createDemoSet } from '../dev/data/createDemoSet';
import { launchChromium } from '../dev/server/launchChromium.mts';
import { createI18n } from '../src/i18n/createI18n';
import type { Language } from '../src/i18n/language';
import { renderReport } from '../src/reports/renderReport';
import type { VisitReportData } from '../src/reports/reportData';
import { readPdf } from './support/pdf';

const MARGIN_PT = 36;
const HEADINGS = ['Checklist', 'Notes', 'Photos', 'Attendees'];

const browserPromise = launchChromium();
after(async () => (await browserPromise).close());

function readFont(weight: string): string {
  return readFileSync(`assets/fonts/IBMPlexSansArabic-${weight}.ttf`, 'base64');
}

/** The demo's latest visit, with an issue, 5 items, 2 photos and 2 signatures. */
function createTypicalVisit(language: Language): VisitReportData {
  const { records } = createDemoSet(language, {
    getNow: () => new Date('2027-01-10T09:00:00Z'),
    getUtcOffsetMinutes: () => 180,
  });
  const visit = records.visits.find(({ number }) => number === 12);
  const project = records.projects.find(({ id }) => id === visit?.projectId);
  assert(visit && project);
  const isInVisit = (row: { visitId: string }) => row.visitId === visit.id;
  return {
    kind: 'visit',
    author: records.settings,
    project: {
      ...project,
      clientName: 'Eastern Water Co.',
      visitCount: 12,
      photoCount: 2,
      lastVisitUtcOffsetMinutes: 180,
      lastVisitTypeId: null,
    },
    visit: {
      ...visit,
      itemCount: 5,
      doneCount: 3,
      issueCount: 1,
      fixedIssueCount: 0,
      photoCount: 2,
      attendeeCount: 2,
      firstSignedAt: null,
    },
    entries: records.checklistItems.filter(isInVisit).map(item => ({
      ...item,
      issueItemCount: 2,
      issueDoneCount: 0,
      firstVisitNumber: 11,
      fixedVisitNumber: null,
    })),
    photos: records.photos.filter(isInVisit).slice(0, 2),
    attendances: records.attendances.filter(isInVisit),
  };
}

/** Prints without images: their labelled boxes take the same space, and can be found as text. */
async function printVisit(data: VisitReportData, language: Language = 'en') {
  const page = await (await browserPromise).newPage();
  await page.setContent(
    renderReport(data, {
      language,
      t: createI18n(language).t,
      imageUris: new Map(),
      fonts: { regular: readFont('Regular'), bold: readFont('SemiBold') },
      pageMarginPt: MARGIN_PT,
    }),
  );
  await page.evaluate('document.fonts.ready');
  const bytes = await page.pdf({ format: 'A4' });
  await page.close();
  return readPdf(bytes);
}

for (const language of ['en', 'ar'] as const) {
  void test(`a typical visit fits on one page in ${language}`, async () => {
    const { pages } = await printVisit(createTypicalVisit(language), language);

    assert.equal(pages.length, 1);
  });

  void test(`the longest unbroken words print whole within the margins in ${language}`, async () => {
    const data = createTypicalVisit(language);
    data.project.name = 'Q'.repeat(120);
    data.visit.notes = 'Q'.repeat(20_000);
    data.photos.forEach(photo => (photo.caption = 'Q'.repeat(2_000)));

    const { pages, text } = await printVisit(data, language);

    assert.equal(text.match(/Q/g)?.length, 24_120);
    for (const { runs, widthPt } of pages) {
      const overflowingRuns = runs.filter(
        run =>
          run.leftPt < MARGIN_PT - 1 || run.rightPt > widthPt - MARGIN_PT + 2,
      );
      assert.deepEqual(overflowingRuns, []);
    }
  });
}

void test('wherever a page ends, it splits no photo or signature and strands no heading', async () => {
  // Each step moves the following sections down by about a heading's height.
  for (let itemCount = 6; itemCount <= 34; itemCount += 2) {
    const data = createTypicalVisit('en');
    data.entries = Array(itemCount).fill(data.entries[0]);

    const { pages } = await printVisit(data);

    for (const { runs } of pages) {
      const text = runs.map(run => run.text).join(' ');
      const contains = (part: string) => text.includes(part);
      assert(!HEADINGS.includes(runs.at(-1)?.text ?? ''), text);
      assert.equal(
        contains('Photo not available'),
        contains('Main control panel'),
        text,
      );
      assert.equal(
        contains('Signature image'),
        contains('Location not available'),
        text,
      );
    }
  }
});
