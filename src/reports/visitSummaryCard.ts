import type { Photo } from '../domain/entities';
import type { VisitSummary } from '../domain/summaries';
import { joinDetails } from '../i18n/bidi';
import { formatSiteTime } from '../i18n/formatDate';
import { createExcerpt, getStartTime } from './formatReportText';
import type { Html, HtmlValue } from './html';
import { html } from './html';
import { renderDetail, renderNote } from './layout';
import { numberPhotos, renderPhoto } from './photoRows';
import type { ReportContext, ReportLocale } from './reportData';

const EXCERPT_LENGTHS = { notes: 600, caption: 80 };

function renderCounts(
  visit: VisitSummary,
  shownPhotoCount: number,
  { t }: ReportLocale,
): Html {
  const { itemCount, doneCount, photoCount, attendeeCount } = visit;
  const { issueCount, fixedIssueCount } = visit;
  const photosText =
    shownPhotoCount > 0 && shownPhotoCount < photoCount
      ? t('reports.photosShown', { shownPhotoCount, photoCount })
      : t('common.counts.photos', { count: photoCount });
  const counts = joinDetails([
    itemCount > 0 && t('common.checklistProgress', { doneCount, itemCount }),
    photoCount > 0 && photosText,
    attendeeCount > 0 &&
      t('common.counts.signatures', { count: attendeeCount }),
  ]);
  return html`<div class="row detail">
    <p class="grow">${counts}</p>
    ${issueCount > 0 && html`<b class="aside danger">${t('common.counts.issues', { count: issueCount })}</b>`}
    ${fixedIssueCount > 0 && html`<b class="aside success">${t('reports.issue.fixedCount', { count: fixedIssueCount })}</b>`}
  </div>`;
}

function renderNotesExcerpt(notes: string, locale: ReportLocale): HtmlValue {
  const excerpt = createExcerpt(notes, EXCERPT_LENGTHS.notes);
  return [
    renderNote(excerpt, locale),
    excerpt !== notes && renderDetail(locale.t('reports.notesShortened')),
  ];
}

function renderThumbnails(
  photos: readonly Photo[],
  context: ReportContext,
): Html {
  const cells = numberPhotos(photos).map(photo => {
    const caption = createExcerpt(photo.caption ?? '', EXCERPT_LENGTHS.caption);
    return html`<div class="cell quarter">
      ${renderPhoto(photo, context)}
      <div class="detail">${renderNote(caption, context)}</div>
    </div>`;
  });
  return html`<div class="row grid">${cells}</div>`;
}

/** One visit in a project report. `photos` are the first of its photos. */
export function renderVisitSummaryCard(
  visit: VisitSummary,
  photos: readonly Photo[],
  context: ReportContext,
): Html {
  const { t, language } = context;
  const title = joinDetails([
    t('common.visitNumber', { number: visit.number }),
    visit.visitTypeName,
  ]);
  const startTime = formatSiteTime(getStartTime(visit), 'dateTime', language);
  return html`<div class="visit">
    <div class="row">
      <h3 class="grow">${title}</h3>
      <p class="aside secondary">${startTime}</p>
    </div>
    ${renderCounts(visit, photos.length, context)}
    ${renderNotesExcerpt(visit.notes ?? '', context)}
    ${photos.length > 0 && renderThumbnails(photos, context)}
  </div>`;
}
