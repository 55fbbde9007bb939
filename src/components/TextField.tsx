import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { FONT_FAMILIES, getMaxFontSizeMultiplier, TEXT_VARIANTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Typography } from './Typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  isLabelHidden = false,
  icon: Icon,
  trailing,
  error,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const { colors, isDark, fontScale } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="secondary" weight="semibold" color="text">
          {label}
        </Typography>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {Icon && (
          <View style={styles.icon}>
            <Icon size={20} color={isFocused ? colors.primary : colors.textMuted} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={getMaxFontSizeMultiplier(fontScale)}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          // iOS scrolls a multiline field above the keyboard only when the field itself does not scroll.
          scrollEnabled={
            !inputProps.multiline || StyleSheet.flatten(style)?.maxHeight !== undefined
          }
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error ? (
        <Typography role="alert" aria-live="polite" variant="secondary" color="danger">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
    </View>
  );
};

const useStyles = createStyles(({ colors, fontScale }) => ({
  container: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: SPACING.md,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize * fontScale,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    lineHeight: TEXT_VARIANTS.body.lineHeight * fontScale,
    textAlignVertical: 'top',
  },
  trailing: { paddingRight: SPACING.xs },
}));
