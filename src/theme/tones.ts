import type { ColorToken } from './colors';

export type Tone = 'neutral' | 'primary' | 'accent' | 'success' | 'warning' | 'danger';

/** The text color and the tinted background of each tone. */
export const TONES: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'textBody', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
