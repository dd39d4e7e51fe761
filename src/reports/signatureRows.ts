import { splitIntoChunks } from '../domain/arrays';
import type { Attendance } from '../domain/entities';
import { joinDetails } from '../i18n/bidi';
import { formatLocation } from '../i18n/formatText';
import { formatTimeWithOffset } from './formatReportText';
import type { Html } from './html';
import { html } from './html';
import { renderDetail, renderImage } from './layout';
import type { ReportContext } from './reportData';

const SIGNATURES_PER_ROW = 2;

function renderSignature(attendance: Attendance, context: ReportContext): Html {
  const { name, role, company, signedAt, utcOffsetMinutes } = attendance;
  const { imageUris, t } = context;
  const image = renderImage(imageUris.get(attendance.signaturePath), {
    label: t('reports.signature'),
    missingLabel: t('reports.signatureMissing'),
  });
  const details = [
    joinDetails([role, company]),
    formatTimeWithOffset({ at: signedAt, utcOffsetMinutes }, context),
    formatLocation(attendance, t),
  ];
  return html`<div class="cell half row">
    <div class="grow signature">
      ${image}
      <b><bdi>${name}</bdi></b>
      ${details.map(renderDetail)}
    </div>
  </div>`;
}

export function renderSignatureRows(
  attendances: readonly Attendance[],
  context: ReportContext,
): Html[] {
  const signatures = attendances.map(attendance =>
    renderSignature(attendance, context),
  );
  return splitIntoChunks(signatures, SIGNATURES_PER_ROW).map(
    cells => html`<div class="row grid">${cells}</div>`,
  );
}
