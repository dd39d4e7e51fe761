import { act, screen } from '@testing-library/react-native';
import { ProjectDetailPage } from '../../../test/pages/ProjectDetailPage';
import { ReportPage } from '../../../test/pages/ReportPage';
import { VisitPage } from '../../../test/pages/VisitPage';
import { launchAtRoute } from '../../../test/support/launchApp';
import { seedVisit } from '../../../test/support/reports';
import { StorageFullError } from '../../domain/errors';
import { TEXT_LIMITS } from '../../domain/limits';

/** `prepareServices` runs before "Share report" is pressed. */
async function shareProjectReport(prepareServices = _services => {}) {
  const { device, project } = await seedVisit();
  const page = await launchAtRoute(
    device,
    'ProjectDetail',
    { projectId: project.id },
    ProjectDetailPage,
  );
  prepareServices(device.services);
  await page.shareReport();
  return { ...device.services, device, report: await page.open(ReportPage) };
}

/** Holds the conversion until the result is called. */
function pauseConversion({ pdfRenderer }) {
  const { renderPdf } = pdfRenderer;
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  pdfRenderer.renderPdf = (...parameters) =>
    resumed.then(() => renderPdf(...parameters));
  return resume;
}

test('one press shares a PDF', async () => {
  const { report } = await shareProjectReport();

  expect(await report.waitForSharedReport()).toMatchObject({
    name: 'Pump Station 3 - Project report - 2027-01-10.pdf',
    mimeType: 'application/pdf',
  });
});

test('the share sheet opens only after the progress dialog has closed', async () => {
  let resumeConversion;
  const { report, sharer } = await shareProjectReport(services => {
    resumeConversion = pauseConversion(services);
  });
  await report.findText('Creating the PDF…');
  const { shareFile } = sharer;
  let wasProgressShown;
  sharer.shareFile = file => {
    wasProgressShown = report.isProgressShown();
    return shareFile(file);
  };

  resumeConversion();
  await report.waitForSharedReport();

  expect(wasProgressShown).toBe(false);
});

test('Cancel closes the dialog at once, and the finished PDF is not shared', async () => {
  let resumeConversion;
  const { report, sharer, device } = await shareProjectReport(services => {
    resumeConversion = pauseConversion(services);
  });
  await report.findText('Creating the PDF…');

  await report.cancel();
  expect(report.isProgressShown()).toBe(false);
  resumeConversion();
  await act(() => device.runtime.reportLock.waitForUnlock());

  expect(sharer.sharedFiles).toEqual([]);
  expect(report.isFailureShown()).toBe(false);
});

test('closing the share sheet is not an error', async () => {
  const { report } = await shareProjectReport(({ sharer }) => {
    sharer.outcome = 'cancelled';
  });

  await report.waitForSharedReport();

  expect(report.isFailureShown()).toBe(false);
});

test.each([
  ['a timeout', 'timeout', /took too long/],
  ['full storage', new StorageFullError(), /storage is full/],
  [
    'a failed conversion',
    new Error('WebView crashed'),
    /could not create the PDF/,
  ],
])(
  '%s is named, and Retry shares the report',
  async (_cause, outcome, expectedMessage) => {
    const { report, pdfRenderer } = await shareProjectReport(services => {
      services.pdfRenderer.outcome = outcome;
    });
    await report.findText(expectedMessage);

    pdfRenderer.outcome = 'rendered';
    await report.retry();

    expect((await report.waitForSharedReport()).text).toContain(
      'Project report',
    );
  },
);

test('a share sheet that fails to open is reported', async () => {
  const { report } = await shareProjectReport(({ sharer }) => {
    sharer.outcome = new Error('No activity');
  });

  expect(
    await report.findText(/could not open the list of apps/),
  ).toBeOnTheScreen();
});

describe('from a visit', () => {
  async function openVisit(languageTag) {
    const { device, subject } = await seedVisit({ languageTag });
    const visit = await launchAtRoute(
      device,
      'VisitDetail',
      subject,
      VisitPage,
    );
    return { visit, report: await visit.open(ReportPage) };
  }

  test('text typed just before sharing is in the report', async () => {
    const { visit, report } = await openVisit();

    await visit.typeNotes('Crack at grid B4');
    await visit.shareReport();

    expect((await report.waitForSharedReport()).text).toContain(
      'Crack at grid B4',
    );
  });

  test('notes over the limit stop the report until they are shortened', async () => {
    const { visit, report } = await openVisit();
    await visit.typeNotes('x'.repeat(TEXT_LIMITS.longNote + 1));
    await visit.shareReport();
    await report.findText(/too long to save/);
    await report.cancel();

    await visit.typeNotes('Shorter');
    await visit.shareReport();

    expect((await report.waitForSharedReport()).text).toContain('Shorter');
  });

  test('an Urdu device gets English, left to right, on screen and in the report', async () => {
    const { visit, report } = await openVisit('ur-PK');

    await visit.press('Share report');

    const { html } = await report.waitForSharedReport();
    expect(screen.root).toHaveStyle({ direction: 'ltr' });
    expect(html).toContain('<html lang="en" dir="ltr">');
  });
});
