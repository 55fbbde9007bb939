import type { ColorToken } from './colors';

/** Each weight is a family of its own, because Android does not select weights of a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  color: ColorToken;
}

export const TEXT_VARIANTS = {
  screenTitle: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'bold', color: 'text' },
  statistic: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, weight: 'bold', color: 'text' },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 'bold', color: 'text' },
  section: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'bold', color: 'text' },
  cardTitle: {
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
    weight: 'semibold',
    color: 'text',
  },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'regular', color: 'textBody' },
  row: { fontSize: 15, lineHeight: 20, letterSpacing: 0, weight: 'semibold', color: 'text' },
  secondary: {
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0,
    weight: 'regular',
    color: 'textBody',
  },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium', color: 'textMuted' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    weight: 'semibold',
    color: 'textMuted',
  },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const MAX_COMBINED_FONT_SCALE = 2;

/** Limits the system's text size so that, multiplied by `fontScale`, it stays within 200 %. */
export function getMaxFontSizeMultiplier(fontScale: number): number {
  return MAX_COMBINED_FONT_SCALE / fontScale;
}
