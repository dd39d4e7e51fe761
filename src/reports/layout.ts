import { detectDirection } from '../i18n/bidi';
import { getDirection } from '../i18n/language';
import type { Html, HtmlValue } from './html';
import { html } from './html';
import type { ReportContext, ReportLocale } from './reportData';
import { renderStyles } from './styles';

/** Android's converter enables JavaScript, so the page itself forbids it, and any request. */
const POLICY = html`<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"
/>`;

export function renderDocument(
  title: string,
  body: HtmlValue,
  context: ReportContext,
): string {
  const { language } = context;
  return html`<!doctype html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head>
        <meta charset="utf-8" />
        ${POLICY}
        <title>${title}</title>
        <style>
          ${renderStyles(context)}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}

/**
 * No block splits across pages, and the heading stays with the first one: iOS
 * ignores page-break-after: avoid. A section without blocks is left out.
 */
export function renderSection(title: string, blocks: readonly Html[]): Html[] {
  return blocks.map(
    (block, index) =>
      html`<div class="keep">
        ${index === 0 && html`<h2>${title}</h2>`}${block}
      </div>`,
  );
}

/** A section of running text, which may continue over several pages. */
export function renderTextSection(
  title: string,
  text: string | null,
  locale: ReportLocale,
): HtmlValue {
  return (
    hasText(text) && [
      html`<div class="keep-with-text"><h2>${title}</h2></div>`,
      renderParagraphs(text, locale),
    ]
  );
}

export function hasText(text: string | null): text is string {
  return Boolean(text?.trim());
}

/** Each line takes its direction from its own content. Consecutive blank lines print as one gap. */
function renderParagraphs(text: string, { language }: ReportLocale): Html[] {
  return text
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split(/\r?\n/)
    .map(line => {
      const direction = detectDirection(line) ?? getDirection(language);
      return line
        ? html`<p dir="${direction}"><span class="line">${line}</span></p>`
        : html`<div class="blank-line"></div>`;
    });
}

/** Typed text under a label or photo. It is only as wide as its content, so it stays beside what it describes. */
export function renderNote(
  text: string | null,
  locale: ReportLocale,
): HtmlValue {
  return (
    hasText(text) &&
    html`<div class="note">${renderParagraphs(text, locale)}</div>`
  );
}

export function renderDetail(text: string | null | false): HtmlValue {
  return Boolean(text) && html`<p class="detail">${text}</p>`;
}

export function renderNotice(text: string): Html {
  return html`<p class="keep notice">${text}</p>`;
}

export function renderListRow(cells: HtmlValue, index: number): Html {
  return html`<div class="row list-row ${index % 2 === 1 && 'shaded'}">
    ${cells}
  </div>`;
}

/** The whole image, or a box that says `missingLabel`. */
export function renderImage(
  uri: string | undefined,
  labels: { label: string; missingLabel: string },
): Html {
  return uri
    ? html`<div class="frame"><img alt="${labels.label}" src="${uri}" /></div>`
    : html`<div class="frame missing detail">${labels.missingLabel}</div>`;
}
