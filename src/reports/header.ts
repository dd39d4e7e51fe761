import type { Project } from '../domain/entities';
import { isolateLtr, joinDetails } from '../i18n/bidi';
import { formatLocation } from '../i18n/formatText';
import type { Html } from './html';
import { html } from './html';
import { renderDetail } from './layout';
import type { ReportData, ReportLocale } from './reportData';

interface HeaderContent {
  reportTitle: string;
  project: Project;
  /** Opposite the project's name. */
  subject: string;
  subjectDetail: string;
}

export function renderHeader(
  { reportTitle, project, subject, subjectDetail }: HeaderContent,
  { t }: ReportLocale,
): Html {
  const projectDetails = joinDetails([
    project.code && isolateLtr(project.code),
    project.addressText,
    project.lat !== null && formatLocation(project, t),
  ]);
  return html`<header class="keep">
    <div class="row primary">
      <b class="grow">${reportTitle}</b>
      <b class="aside">${t('common.appName')}</b>
    </div>
    <div class="row">
      <h1 class="grow"><bdi>${project.name}</bdi></h1>
      <p class="aside subject">${subject}</p>
    </div>
    <div class="row detail">
      <p class="grow">${projectDetails}</p>
      <p class="aside"><bdi>${subjectDetail}</bdi></p>
    </div>
  </header>`;
}

interface Fact {
  label: string;
  value: string | null;
  detail?: string | null;
}

/** A fact without a value is left out. */
export function renderFacts(facts: readonly Fact[]): Html {
  const cells = facts
    .filter(fact => fact.value)
    .map(
      ({ label, value, detail }) =>
        html`<div class="fact">
          ${renderDetail(label)}
          <b><bdi>${value}</bdi></b>
          ${renderDetail(joinDetails([detail ?? null]))}
        </div>`,
    );
  return html`<div class="keep facts"><div class="row">${cells}</div></div>`;
}

/** Whom the report is for, and whom it is from. */
export function listPartyFacts(
  { project, author: { authorName, authorCompany } }: ReportData,
  { t }: ReportLocale,
): Fact[] {
  return [
    { label: t('reports.client'), value: project.clientName },
    {
      label: t('reports.preparedBy'),
      value: authorName ?? authorCompany,
      detail: authorName && authorCompany,
    },
  ];
}
