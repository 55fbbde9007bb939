import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import {
  FONT_FAMILIES,
  type FontWeight,
  getMaxFontSizeMultiplier,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { mapValues } from '../utils/mapValues';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  weight?: FontWeight;
  /** Gives all digits one width, so that a changing time does not shift. */
  isTabular?: boolean;
}

const scaleText = (fontSize: number, lineHeight: number, fontScale: number): TextStyle => ({
  fontSize: fontSize * fontScale,
  lineHeight: Math.round(lineHeight * fontScale),
});

/** Undefined when `style` sets no size. */
const scaleCustomSize = (
  style: TextProps['style'],
  variant: TextVariant,
  fontScale: number
): TextStyle | undefined => {
  const custom = StyleSheet.flatten(style);
  if (!custom?.fontSize && !custom?.lineHeight) return undefined;
  const defaults = TEXT_VARIANTS[variant];
  const fontSize = custom.fontSize ?? defaults.fontSize;
  const lineHeight = custom.lineHeight ?? (fontSize * defaults.lineHeight) / defaults.fontSize;
  return scaleText(fontSize, lineHeight, fontScale);
};

/** Applies the app's font scale, also to a `fontSize` or `lineHeight` given in `style`. */
export const Typography = ({
  variant = 'body',
  color = TEXT_VARIANTS[variant].color,
  align,
  weight = TEXT_VARIANTS[variant].weight,
  isTabular = false,
  style,
  ...textProps
}: TypographyProps): ReactElement => {
  const { fontScale } = useTheme();
  const sizeStyles = useSizeStyles();
  const colorStyles = useColorStyles();

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(fontScale)}
      {...textProps}
      style={[
        sizeStyles[variant],
        colorStyles[color],
        weightStyles[weight],
        align && { textAlign: align },
        variant === 'overline' && styles.upperCase,
        isTabular && styles.tabular,
        style,
        scaleCustomSize(style, variant, fontScale),
      ]}
    />
  );
};

const useSizeStyles = createStyles(({ fontScale }) =>
  mapValues(TEXT_VARIANTS, ({ fontSize, lineHeight, letterSpacing }) => ({
    ...scaleText(fontSize, lineHeight, fontScale),
    letterSpacing,
  }))
);

const useColorStyles = createStyles(({ colors }) => mapValues(colors, color => ({ color })));

const weightStyles = StyleSheet.create(mapValues(FONT_FAMILIES, fontFamily => ({ fontFamily })));

const styles = StyleSheet.create({
  upperCase: { textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] },
});
