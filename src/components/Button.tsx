import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { GradientView } from './GradientView';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  iconPosition?: 'leading' | 'trailing';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const MAX_NARROW_LABEL_LENGTH = 16;

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onFill',
  secondary: 'text',
  ghost: 'primary',
  danger: 'onFill',
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  iconPosition = 'leading',
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement => {
  const { colors, isNarrow } = useTheme();
  const styles = useStyles();
  // An icon beside a label that wraps would sit at the button's edge.
  const isIconVisible = !isLoading && !(isNarrow && label.length > MAX_NARROW_LABEL_LENGTH);
  const labelColor = isDisabled ? 'textMuted' : LABEL_COLORS[variant];

  return (
    <PressableArea
      aria-label={ariaLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'ghost' && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && <GradientView style={StyleSheet.absoluteFill} />}
      <View style={[styles.content, iconPosition === 'trailing' && styles.reversed]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {Icon && isIconVisible && (
          <Icon size={size === 'small' ? 16 : 20} color={colors[labelColor]} />
        )}
        <Typography
          variant={size === 'small' ? 'secondary' : 'cardTitle'}
          weight="semibold"
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </PressableArea>
  );
};

const useStyles = createStyles(({ colors }) => ({
  button: {
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  medium: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.lg },
  large: { minHeight: 56, paddingHorizontal: SPACING.xl },
  primary: { backgroundColor: colors.gradientMiddle },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.track },
  ghost: {},
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.surfaceMuted, borderWidth: 1, borderColor: colors.track },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
}));
