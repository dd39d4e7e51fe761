import type { Html } from './html';
import { html } from './html';
import { FLAG_ICON, TICKED_ICON } from './icons';
import { renderDetail, renderNote } from './layout';
import type { ReportLocale } from './reportData';

interface IssueCard {
  label: string;
  note: string | null;
  isFixed: boolean;
  status: string;
  detail: string | null;
}

export function renderIssueCard(
  { label, note, isFixed, status, detail }: IssueCard,
  locale: ReportLocale,
): Html {
  return html`<div class="keep issue ${isFixed && 'fixed'}">
    <div class="row">
      ${isFixed ? TICKED_ICON : FLAG_ICON}
      <div class="grow">
        <div class="row ${isFixed ? 'success' : 'danger'}">
          <b class="grow"><bdi>${label}</bdi></b>
          <b class="aside">${status}</b>
        </div>
        <div class="row">
          <div class="grow">${renderNote(note, locale)}</div>
          <div class="aside">${renderDetail(detail)}</div>
        </div>
      </div>
    </div>
  </div>`;
}
