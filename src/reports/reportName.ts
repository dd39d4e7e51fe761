import { removeInvisibleCharacters } from '../domain/text';
import { formatSiteTime } from '../i18n/formatDate';
import { getStartTime } from './formatReportText';
import type { ReportData, ReportLocale } from './reportData';

/** Leaves room for the rest of the name within the file systems' 255 bytes. */
const MAX_PROJECT_NAME_BYTES = 180;
/** Everything but letters, digits and harmless punctuation; then emoji modifiers, which count as marks; then dots outside numbers. */
const UNSAFE_PATTERN = /[^\p{L}\p{M}\p{N}()._-]|\uFE0F|\u20E3|\.(?!\d)/gu;

/** Measures the decomposed form, in which iOS stores file names. */
function countStoredBytes(text: string): number {
  return encodeURIComponent(text.normalize('NFD')).replace(/%../g, '.').length;
}

function sanitizeProjectName(name: string): string {
  const characters = [
    ...removeInvisibleCharacters(name)
      .replace(UNSAFE_PATTERN, ' ')
      .replace(/ +/g, ' ')
      // A leading dot hides a file.
      .replace(/^[ .-]+/, ''),
  ];
  while (countStoredBytes(characters.join('')) > MAX_PROJECT_NAME_BYTES) {
    characters.pop();
  }
  return characters.join('').trim();
}

/** "Pump Station 3 - Visit 12 - 2027-01-10": the PDF's title, and its file name without the extension. */
export function formatReportName(
  data: ReportData,
  { t, language }: ReportLocale,
): string {
  const [subject, time] =
    data.kind === 'visit'
      ? [
          t('common.visitNumber', { number: data.visit.number }),
          getStartTime(data.visit),
        ]
      : [t('reports.projectTitle'), data.createdAt];
  return [
    sanitizeProjectName(data.project.name) || t('common.appName'),
    subject,
    formatSiteTime(time, 'fileName', language),
  ].join(' - ');
}
