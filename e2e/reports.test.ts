import assert from 'node:assert/strict';
import { checkAccessibility } from './support/accessibility';
import { downloadFile } from './support/files';
import type { PdfSummary } from './support/pdf';
import { readPdf } from './support/pdf';
import type { Preview } from './support/preview';
import { testJourney } from './support/preview';

const A4_SIZE_PT = { width: 595, height: 842 };
const BUNDLED_FONTS = [
  'IBMPlexSansArabic-Regular',
  'IBMPlexSansArabic-SemiBold',
];
const DEMO = { data: 'demo', now: '2027-01-10T09:00:00Z' } as const;

function assertA4WithBundledFonts({ pages, fontNames }: PdfSummary) {
  for (const { widthPt, heightPt } of pages) {
    assert(Math.abs(widthPt - A4_SIZE_PT.width) < 1, `widthPt is ${widthPt}`);
    assert(
      Math.abs(heightPt - A4_SIZE_PT.height) < 1,
      `heightPt is ${heightPt}`,
    );
  }
  assert.deepEqual(fontNames, BUNDLED_FONTS);
}

function findShareButton({ page, t }: Preview) {
  return page.getByRole('button', { name: t('reports.share') }).last();
}

async function openLatestVisit({ page, t }: Preview, projectName: string) {
  const visitName = t('common.visitNumber', { number: 12 });
  await page.getByRole('button', { name: projectName }).click();
  await page.getByRole('button', { name: visitName }).click();
  await page.getByRole('checkbox').first().waitFor();
}

for (const { locale, projectName, expectedFileName } of [
  {
    locale: 'en',
    projectName: 'Pump Station 3',
    expectedFileName: 'Pump Station 3 - Visit 12 - 2027-01-10.pdf',
  },
  {
    locale: 'ar',
    projectName: 'محطة الضخ 3',
    expectedFileName: 'محطة الضخ 3 - الزيارة 12 - 2027-01-10.pdf',
  },
]) {
  testJourney(
    `a visit report in ${locale} is an A4 PDF with every photo and signature`,
    { ...DEMO, locale },
    async preview => {
      await openLatestVisit(preview, projectName);

      const file = await downloadFile(findShareButton(preview));

      const pdf = await readPdf(file.buffer);
      assert.equal(file.name, expectedFileName);
      assertA4WithBundledFonts(pdf);
      assert.match(pdf.text, /24\.713600, 46\.675300/);
      assert.equal(pdf.jpegCount, 6);
      assert.equal(pdf.transparentImageCount, 2);
    },
  );
}

testJourney(
  'a project report lists the people, the open issue and every visit',
  DEMO,
  async preview => {
    await preview.page.getByRole('button', { name: 'Pump Station 3' }).click();

    const file = await downloadFile(findShareButton(preview));

    const pdf = await readPdf(file.buffer);
    assert.equal(file.name, 'Pump Station 3 - Project report - 2027-01-10.pdf');
    assertA4WithBundledFonts(pdf);
    assert.match(pdf.text, /Noura Salem.*Open since visit 11.*4 of 6 photos/);
    assert.equal(pdf.text.match(/Visit \d+/g)?.length, 12);
  },
);

testJourney(
  'a failed conversion is explained, and Retry downloads the report',
  DEMO,
  async preview => {
    const { page } = preview;
    await page.route('**/print-pdf', route => route.fulfill({ body: '' }), {
      times: 1,
    });
    await openLatestVisit(preview, 'Pump Station 3');
    await findShareButton(preview).click();
    await page.getByText('could not create the PDF').waitFor();
    await checkAccessibility(page);

    const file = await downloadFile(
      page.getByRole('button', { name: 'Retry' }),
    );

    assert.match((await readPdf(file.buffer)).text, /Site visit report/);
  },
);
