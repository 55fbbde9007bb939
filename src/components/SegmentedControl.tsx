import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textBody';
        return (
          <PressableArea
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <option.icon size={16} color={colors[color]} />}
              <Typography
                variant="secondary"
                weight="semibold"
                color={color}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Typography>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
};

const SEGMENT_INSET = 3;

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.xs,
    borderRadius: RADII.card - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
