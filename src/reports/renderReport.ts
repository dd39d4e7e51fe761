import { renderDocument } from './layout';
import { renderProjectReport } from './projectReport';
import type { ReportContext, ReportData } from './reportData';
import { formatReportName } from './reportName';
import { renderVisitReport } from './visitReport';

/** A complete HTML document that refers to no file or address. */
export function renderReport(data: ReportData, context: ReportContext): string {
  const body =
    data.kind === 'visit'
      ? renderVisitReport(data, context)
      : renderProjectReport(data, context);
  return renderDocument(formatReportName(data, context), body, context);
}
