import type { LinkedPerson, OpenIssue } from '../domain/summaries';
import { isolateLtr, joinDetails } from '../i18n/bidi';
import { formatSiteTime } from '../i18n/formatDate';
import { getStartTime } from './formatReportText';
import { listPartyFacts, renderFacts, renderHeader } from './header';
import type { Html, HtmlValue } from './html';
import { html } from './html';
import { renderIssueCard } from './issueCard';
import {
  renderDetail,
  renderListRow,
  renderNotice,
  renderSection,
  renderTextSection,
} from './layout';
import type {
  ProjectReportData,
  ReportContext,
  ReportLocale,
} from './reportData';
import { PROJECT_PHOTO_LIMITS } from './reportData';
import { renderVisitSummaryCard } from './visitSummaryCard';

function renderOverview(data: ProjectReportData, locale: ReportLocale): Html[] {
  const { project, visits, createdAt } = data;
  const { t, language } = locale;
  const [lastVisit] = visits;
  return [
    renderHeader(
      {
        reportTitle: t('reports.projectTitle'),
        project,
        subject: t(`common.status.${project.status}`),
        subjectDetail: t('common.counts.visits', { count: visits.length }),
      },
      locale,
    ),
    renderFacts([
      {
        label: t('reports.reportDate'),
        value: formatSiteTime(createdAt, 'date', language),
      },
      ...listPartyFacts(data, locale),
      {
        label: t('projects.detail.lastVisit'),
        value: lastVisit
          ? formatSiteTime(getStartTime(lastVisit), 'date', language)
          : null,
      },
    ]),
  ];
}

function renderPersonCells(person: LinkedPerson, { t }: ReportLocale): Html {
  const { name, role, kind, company, phone, email } = person;
  return html`<div class="grow">
      <b><bdi>${name}</bdi></b>
      ${renderDetail(joinDetails([role ?? t(`common.personKind.${kind}`), company]))}
    </div>
    <div class="aside">
      ${[phone, email].map(text => renderDetail(text && isolateLtr(text)))}
    </div>`;
}

function renderOpenIssue(issue: OpenIssue, locale: ReportLocale): Html {
  const { label, note, firstVisitNumber, latestVisitNumber } = issue;
  const { t } = locale;
  return renderIssueCard(
    {
      label,
      note,
      isFixed: false,
      status: t('common.issue.openSince', { number: firstVisitNumber }),
      detail:
        latestVisitNumber > firstVisitNumber
          ? t('common.issue.lastRecorded', { number: latestVisitNumber })
          : null,
    },
    locale,
  );
}

function renderVisitCards(
  { visits, photos }: ProjectReportData,
  context: ReportContext,
): Html[] {
  const { visitCount } = PROJECT_PHOTO_LIMITS;
  const omittedPhotoCount = visits
    .slice(visitCount)
    .reduce((total, visit) => total + visit.photoCount, 0);
  const notice =
    omittedPhotoCount > 0 &&
    renderNotice(
      context.t('reports.olderPhotosOmitted', {
        visitCount,
        omittedPhotoCount,
      }),
    );
  return visits.map((visit, index) => {
    const visitPhotos = photos.filter(photo => photo.visitId === visit.id);
    const card = renderVisitSummaryCard(visit, visitPhotos, context);
    return index === 0 ? html`${notice}${card}` : card;
  });
}

export function renderProjectReport(
  data: ProjectReportData,
  context: ReportContext,
): HtmlValue {
  const { project, people, openIssues, visits } = data;
  const { t } = context;
  const personRows = people.map((person, index) =>
    renderListRow(renderPersonCells(person, context), index),
  );
  return [
    renderOverview(data, context),
    renderTextSection(t('reports.description'), project.description, context),
    renderSection(t('common.tabs.people'), personRows),
    renderSection(
      t('projects.issues.title'),
      openIssues.map(issue => renderOpenIssue(issue, context)),
    ),
    renderSection(t('projects.detail.visits'), renderVisitCards(data, context)),
    visits.length === 0 && renderNotice(t('reports.emptyProject')),
  ];
}
