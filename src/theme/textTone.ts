import type { Theme, Tone } from './colors';

export type TextTone = Tone | 'default' | 'secondary' | 'muted' | 'onFill';

export function getTextColor({ colors, tones }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'muted':
      return colors.textMuted;
    case 'onFill':
      return colors.onFill;
    default:
      return tones[tone].text;
  }
}
