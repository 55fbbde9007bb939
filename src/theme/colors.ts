/** Tokens that are equal in both appearances. */
const FIXED_COLORS = {
  /** Decoration only, or a fill under `onBrand` text. */
  brand: '#19c3e6',
  onBrand: '#0f172a',
  videoBackground: '#000000',
  videoOverlay: 'rgba(0, 0, 0, 0.6)',
  videoTrack: 'rgba(255, 255, 255, 0.35)',
  onVideo: '#ffffff',
  switchThumb: '#ffffff',
  logoMark: '#ffffff',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#f0f1f5',
  surface: '#ffffff',
  surfaceMuted: '#f3f4f6',
  border: '#e5e7eb',
  borderStrong: '#838c9b',
  track: '#e0e3e9',
  text: '#111827',
  textBody: '#4b5563',
  textMuted: '#686e7c',
  primary: '#0f788e',
  primaryTint: '#dcf6fb',
  accent: '#445ae6',
  accentTint: '#e6e9fc',
  success: '#0b7d57',
  successTint: '#ecfdf5',
  warning: '#b35209',
  warningTint: '#fef3c7',
  danger: '#cc2121',
  dangerTint: '#fee2e2',
  /** Text and icons on the five tone colors and on the gradient. */
  onFill: '#ffffff',
  /** Tracks and decoration on the gradient. Not a background for text. */
  onFillTrack: 'rgba(255, 255, 255, 0.28)',
  gradientStart: '#127ea9',
  gradientMiddle: '#1475db',
  gradientEnd: '#5569e9',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0f172a',
  surface: '#1e293b',
  surfaceMuted: '#293548',
  border: '#334155',
  borderStrong: '#6b7f9b',
  track: '#334155',
  text: '#f1f5f9',
  textBody: '#cbd5e1',
  textMuted: '#99a8bc',
  primary: '#19c3e6',
  primaryTint: '#1d4055',
  accent: '#8796ef',
  accentTint: '#273355',
  success: '#10ba81',
  successTint: '#1c3f46',
  warning: '#f59e0b',
  warningTint: '#3e3b34',
  danger: '#f37676',
  dangerTint: '#3d2d3c',
  onFill: '#0f172a',
  onFillTrack: 'rgba(15, 23, 42, 0.22)',
  gradientStart: '#20afe7',
  gradientMiddle: '#2c8aec',
  gradientEnd: '#6477eb',
  scrim: 'rgba(2, 6, 16, 0.7)',
};

/** The gradient of the logo tile and the app icon, which carry no text. */
export const BRAND_GRADIENT = ['#19c3e6', '#2c8aec', '#586ce9'] as const;

/** Shades of each seal kind, lightest first. `emblem` is drawn on `base` or `shade`. */
export const SEAL_COLORS = {
  module: { highlight: '#7cc8fb', base: '#2c8aec', shade: '#1553ad', emblem: '#ffffff' },
  practice: { highlight: '#c9aefc', base: '#8b5cf6', shade: '#5b2bb8', emblem: '#ffffff' },
  training: { highlight: '#fde9a0', base: '#f2b733', shade: '#b57a0c', emblem: '#4a2c03' },
} as const;
