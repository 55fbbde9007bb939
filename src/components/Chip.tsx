import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that acts as a plain button. */
  isSelected?: boolean;
  /** `radio` where only one chip of the group can be selected. */
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  /** Shows a legend dot of this color before the label. */
  dotColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({
  label,
  onPress,
  isSelected,
  role = 'checkbox',
  icon: Icon,
  dotColor,
  style,
}: ChipProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = isSelected ? 'primary' : 'textBody';

  return (
    <PressableArea
      role={isSelected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        {Icon && <Icon size={16} color={colors[labelColor]} />}
        <Typography variant="secondary" weight="medium" color={labelColor} style={styles.label}>
          {label}
        </Typography>
      </View>
    </PressableArea>
  );
};

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 2,
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: RADII.chip,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
  label: { flexShrink: 1 },
}));
