import { lightTheme } from '../theme/colors';
import type { Html, HtmlValue } from './html';
import { css } from './html';
import type { ReportContext } from './reportData';
import { IMAGE_STYLES, LIST_STYLES } from './sectionStyles';

const { colors, tones } = lightTheme;

function renderFontFace(weight: number, base64: string): Html {
  // Printing does not wait for fonts; `swap` keeps the text visible regardless.
  // prettier-ignore
  return css`@font-face { font-family: Report; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/** iOS honours page-break-inside only on plain blocks, so every flex row sits inside a `.keep`. */
const BASE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    color: ${colors.text};
    font:
      12px/18px Report,
      sans-serif;
    word-break: break-word;
  }
  h1,
  h2,
  h3,
  b {
    font-weight: 600;
  }
  h2 {
    margin-bottom: 8px;
    padding: 12px 0 4px;
    border-bottom: 1px solid ${colors.border};
    font-size: 15px;
    line-height: 22px;
  }
  h3 {
    font-size: 13px;
  }
  svg {
    display: block;
    flex: none;
    width: 15px;
    height: 18px;
  }
  .keep {
    page-break-inside: avoid;
  }
  /* Reserves three lines below a heading, and lets the text that follows fill them. */
  .keep-with-text {
    margin-bottom: -60px;
    padding-bottom: 60px;
    page-break-inside: avoid;
  }
  .row {
    display: flex;
  }
  .grow {
    flex: 1;
    min-width: 0;
  }
  .row > svg + * {
    margin-inline-start: 9px;
  }
  .aside {
    flex: none;
    max-width: 34%;
    margin-inline-start: 16px;
    text-align: end;
  }
  .detail {
    color: ${colors.textMuted};
    font-size: 11px;
  }
  .secondary {
    color: ${colors.textSecondary};
  }
  .primary {
    color: ${tones.primary.text};
  }
  .danger {
    color: ${tones.danger.text};
  }
  .success {
    color: ${tones.success.text};
  }
  .line {
    white-space: pre-wrap;
  }
  .blank-line {
    height: 9px;
  }
  .note {
    width: fit-content;
    max-width: 100%;
    color: ${colors.textSecondary};
  }
  .notice {
    margin: 8px 0;
    padding: 8px 14px;
    border: 1px dashed ${tones.neutral.tintBorder};
    border-radius: 8px;
    color: ${colors.textSecondary};
  }
`;

const HEADER_STYLES = css`
  header {
    padding-bottom: 8px;
    border-bottom: 3px solid ${tones.primary.fill};
  }
  header .row {
    align-items: baseline;
  }
  h1 {
    font-size: 24px;
    line-height: 34px;
  }
  .subject {
    font-size: 18px;
    font-weight: 600;
  }
  .facts {
    margin-top: 10px;
    padding: 8px 6px;
    border: 1px solid ${colors.border};
    border-radius: 8px;
    background: ${colors.surface};
  }
  .fact {
    flex: 1 1 auto;
    min-width: 22%;
    padding: 0 8px;
  }
`;

export function renderStyles({
  fonts,
  pageMarginPt,
}: ReportContext): HtmlValue {
  return [
    renderFontFace(400, fonts.regular),
    renderFontFace(600, fonts.bold),
    pageMarginPt !== null &&
      css`
        @page {
          margin: ${pageMarginPt}pt;
        }
      `,
    BASE_STYLES,
    HEADER_STYLES,
    LIST_STYLES,
    IMAGE_STYLES,
  ];
}
