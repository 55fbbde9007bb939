import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  getMaxFontSizeMultiplier,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  weight?: FontWeight;
  /** Gives all digits one width, so that a changing time does not shift. */
  isTabular?: boolean;
}

/** Applies the app's font scale, also to a `fontSize` or `lineHeight` given in `style`. */
export const Typography = ({
  variant = 'body',
  color,
  align,
  weight,
  isTabular = false,
  style,
  ...textProps
}: TypographyProps): ReactElement => {
  const { colors, fontScale } = useTheme();
  const defaults = TEXT_VARIANTS[variant];
  const overrides = StyleSheet.flatten(style);
  const fontSize = overrides?.fontSize ?? defaults.fontSize;
  const lineHeight = overrides?.lineHeight ?? (fontSize * defaults.lineHeight) / defaults.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(fontScale)}
      {...textProps}
      style={[
        {
          color: colors[color ?? defaults.color],
          fontFamily: FONT_FAMILIES[weight ?? defaults.weight],
          letterSpacing: defaults.letterSpacing,
          textAlign: align,
        },
        variant === 'overline' && styles.upperCase,
        isTabular && styles.tabular,
        style,
        { fontSize: fontSize * fontScale, lineHeight: Math.round(lineHeight * fontScale) },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  upperCase: { textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] },
});
