import type { ChecklistEntry } from '../domain/summaries';
import { isEditedAfterSignature } from '../domain/visitRules';
import { countDaysAgo, formatSiteTime } from '../i18n/formatDate';
import { formatList } from '../i18n/formatText';
import { formatTimeWithOffset, getStartTime } from './formatReportText';
import { listPartyFacts, renderFacts, renderHeader } from './header';
import type { Html, HtmlValue } from './html';
import { html } from './html';
import { TICKED_ICON, UNTICKED_ICON } from './icons';
import { renderIssueCard } from './issueCard';
import {
  hasText,
  renderDetail,
  renderListRow,
  renderNote,
  renderNotice,
  renderSection,
  renderTextSection,
} from './layout';
import { numberPhotos, renderPhotoRows } from './photoRows';
import type {
  ReportContext,
  ReportLocale,
  VisitReportData,
} from './reportData';
import { renderSignatureRows } from './signatureRows';

/** "Photos 1 and 4" for the photos that document `entry`. */
function formatPhotoNumbers(
  entry: ChecklistEntry,
  { photos }: VisitReportData,
  { t }: ReportLocale,
): string | null {
  const numbers = photos.flatMap((photo, index) =>
    photo.checklistItemId === entry.id ? [String(index + 1)] : [],
  );
  if (numbers.length === 0) {
    return null;
  }
  return t('reports.photoNumbers', {
    count: numbers.length,
    numbers: formatList(numbers, t),
  });
}

/** Reads only this visit's tick and the issue's first visit, so no later visit can change it. */
function formatIssueStatus(
  { done, firstVisitNumber }: ChecklistEntry,
  { visit }: VisitReportData,
  { t }: ReportLocale,
): string {
  if (done) {
    return t('reports.issue.fixedAtVisit');
  }
  return firstVisitNumber === visit.number
    ? t('reports.issue.new')
    : t('common.issue.openSince', { number: firstVisitNumber });
}

/** Open issues come before fixed ones. */
function renderIssues(data: VisitReportData, locale: ReportLocale): Html[] {
  const issues = data.entries.filter(entry => entry.issueId);
  return [
    ...issues.filter(entry => !entry.done),
    ...issues.filter(entry => entry.done),
  ].map(entry =>
    renderIssueCard(
      {
        label: entry.label,
        note: entry.note,
        isFixed: entry.done,
        status: formatIssueStatus(entry, data, locale),
        detail: formatPhotoNumbers(entry, data, locale),
      },
      locale,
    ),
  );
}

/** A tick from another day than the visit's also shows its date. */
function formatTickTime(
  doneAt: string,
  { visit }: VisitReportData,
  { language }: ReportLocale,
): string {
  const startTime = getStartTime(visit);
  const isSameDay = countDaysAgo(startTime, new Date(doneAt)) === 0;
  const style = isSameDay ? 'time' : 'dateTime';
  return formatSiteTime({ ...startTime, at: doneAt }, style, language);
}

function renderEntryCells(
  entry: ChecklistEntry,
  data: VisitReportData,
  locale: ReportLocale,
): Html {
  const { label, done, doneAt, issueId, note } = entry;
  const { t } = locale;
  // An issue's note and photos are already on its card.
  const findings = !issueId && [
    renderNote(note, locale),
    renderDetail(formatPhotoNumbers(entry, data, locale)),
  ];
  const issueLabel = done
    ? html`<b class="success">${t('reports.issue.fixed')}</b>`
    : html`<b class="danger">${t('common.issue.label')}</b>`;
  return html`${done ? TICKED_ICON : UNTICKED_ICON}
    <div class="grow"><bdi>${label}</bdi>${findings}</div>
    <p class="aside detail">
      ${issueId && issueLabel}
      <bdi>${done && doneAt && formatTickTime(doneAt, data, locale)}</bdi>
    </p>`;
}

function renderOverview(
  data: VisitReportData,
  locale: ReportLocale,
): HtmlValue {
  const { project, visit } = data;
  const { t, language } = locale;
  const startTime = getStartTime(visit);
  const editTime = formatTimeWithOffset(
    { ...startTime, at: visit.updatedAt },
    locale,
  );
  return [
    renderHeader(
      {
        reportTitle: t('reports.visitTitle'),
        project,
        subject: t('common.visitNumber', { number: visit.number }),
        subjectDetail: visit.visitTypeName,
      },
      locale,
    ),
    renderFacts([
      {
        label: t('reports.date'),
        value: formatSiteTime(startTime, 'dateTime', language),
      },
      ...listPartyFacts(data, locale),
      {
        label: t('visits.checklist.title'),
        value:
          visit.itemCount > 0
            ? t('common.checklistProgress', {
                doneCount: visit.doneCount,
                itemCount: visit.itemCount,
              })
            : null,
      },
    ]),
    isEditedAfterSignature(visit.updatedAt, visit.firstSignedAt) &&
      renderNotice(t('reports.lastEdited', { time: editTime })),
  ];
}

export function renderVisitReport(
  data: VisitReportData,
  context: ReportContext,
): HtmlValue {
  const { visit, entries, photos, attendances } = data;
  const { t } = context;
  const checklistRows = entries.map((entry, index) =>
    renderListRow(renderEntryCells(entry, data, context), index),
  );
  const isEmpty =
    entries.length + photos.length + attendances.length === 0 &&
    !hasText(visit.notes);
  return [
    renderOverview(data, context),
    isEmpty && renderNotice(t('reports.emptyVisit')),
    renderIssues(data, context),
    renderSection(t('visits.checklist.title'), checklistRows),
    renderTextSection(t('visits.notes.label'), visit.notes, context),
    renderSection(
      t('visits.photos.title'),
      renderPhotoRows(numberPhotos(photos), context),
    ),
    renderSection(
      t('signatures.attendees'),
      renderSignatureRows(attendances, context),
    ),
  ];
}
