import { lightTheme } from '../theme/colors';
import { html } from './html';

const { colors, tones } = lightTheme;

// Drawn, because the bundled font has no ballot box or flag.
export const TICKED_ICON = html`<svg viewBox="0 0 16 16" aria-hidden="true">
  <rect
    x="1"
    y="1"
    width="14"
    height="14"
    rx="3"
    fill="${tones.success.text}"
  />
  <path
    d="M4.5 8.2l2.4 2.4 4.6-5"
    fill="none"
    stroke="${colors.onFill}"
    stroke-width="1.6"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

export const UNTICKED_ICON = html`<svg viewBox="0 0 16 16" aria-hidden="true">
  <rect
    x="1.6"
    y="1.6"
    width="12.8"
    height="12.8"
    rx="2.5"
    fill="none"
    stroke="${colors.textMuted}"
    stroke-width="1.2"
  />
</svg>`;

export const FLAG_ICON = html`<svg viewBox="0 0 16 16" aria-hidden="true">
  <path
    d="M2 1.8c4.5-2 7 1.8 12.5 0v8.2c-5 1.8-7.5-1.6-11.2-.3V15.5H2z"
    fill="${tones.danger.text}"
  />
</svg>`;
