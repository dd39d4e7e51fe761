import { StorageFullError } from '../../domain/errors';
import type { ReportSubject } from '../../domain/report';
import {
  PdfConversionError,
  PdfTimeoutError,
  ShareSheetError,
} from '../../domain/reportErrors';
import { resolveLanguage } from '../../i18n/language';
import { renderReport } from '../../reports/renderReport';
import { formatReportName } from '../../reports/reportName';
import type { AppRuntime } from '../../runtime';
import type { AppServices } from '../../services/appServices';
import { assertFreeStorage } from '../freeStorage';
import { createTemporaryDirectory } from '../temporaryFiles';
import { embedImages } from './embedImages';
import { readReportData } from './readReportData';
import type { ReportJob } from './reportJob';
import { beginStep } from './reportJob';
import { storePendingWork } from './storePendingWork';

const PAGE_MARGIN_PT = 36;

async function buildReportHtml(
  runtime: AppRuntime,
  subject: ReportSubject,
  job: ReportJob,
): Promise<{ html: string; name: string }> {
  const {
    i18n,
    services: { fileStore, pdfRenderer },
  } = runtime;
  const data = await readReportData(runtime, subject);
  const context = {
    t: i18n.t,
    language: resolveLanguage(i18n.language),
    imageUris: await embedImages(runtime, data, job),
    fonts: {
      regular: await fileStore.readBundledFont('IBMPlexSansArabic-Regular.ttf'),
      bold: await fileStore.readBundledFont('IBMPlexSansArabic-SemiBold.ttf'),
    },
    pageMarginPt: pdfRenderer.appliesPageMargin ? null : PAGE_MARGIN_PT,
  };
  return {
    html: renderReport(data, context),
    name: formatReportName(data, context),
  };
}

async function convertToPdf(
  { fileStore, pdfRenderer }: AppServices,
  html: string,
  fileName: string,
): Promise<string> {
  const result = await pdfRenderer
    .renderPdf(html, PAGE_MARGIN_PT)
    .catch((cause: unknown) => {
      throw cause instanceof StorageFullError
        ? cause
        : new PdfConversionError('renderPdf rejected', { cause });
    });
  if (result.status === 'timeout') {
    throw new PdfTimeoutError(
      `renderPdf timed out for html length ${html.length}`,
    );
  }
  try {
    // iOS reports success after a failed write.
    if (!(await fileStore.getByteCount(result.path))) {
      await assertFreeStorage(fileStore);
      throw new PdfConversionError(`path ${result.path} is missing or empty`);
    }
    const path = `${await createTemporaryDirectory(fileStore)}/${fileName}`;
    await fileStore.moveFile(result.path, path);
    return path;
  } catch (error) {
    await fileStore.deletePath(result.path);
    throw error;
  }
}

/** Resolves to the path of a PDF that lasts until the next launch. After `job.signal` aborts, the next step rejects with ReportCancelledError. */
export function createReport(
  runtime: AppRuntime,
  subject: ReportSubject,
  job: ReportJob = {},
): Promise<string> {
  return runtime.reportLock.runExclusive(async () => {
    beginStep(job, { step: 'collecting' });
    await storePendingWork(runtime, subject);
    const { html, name } = await runtime.mediaLock.runExclusive(() =>
      buildReportHtml(runtime, subject, job),
    );
    beginStep(job, { step: 'converting' });
    return convertToPdf(runtime.services, html, `${name}.pdf`);
  });
}

/** Closing the share sheet without choosing an app is not an error. */
export async function shareReportFile(
  { services }: AppRuntime,
  path: string,
): Promise<void> {
  try {
    await services.sharer.shareFile({ path, mimeType: 'application/pdf' });
  } catch (cause) {
    throw new ShareSheetError(`shareFile rejected for path ${path}`, { cause });
  }
}
