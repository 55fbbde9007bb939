import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { BottomSheet } from './BottomSheet';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface ChoiceSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly { value: Value; label: string; description?: string; icon?: LucideIcon }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export const ChoiceSheet = <Value extends string | number>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();

  const selectValue = (selectedValue: Value) => {
    onChange(selectedValue);
    onClose();
  };

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primary' : 'text';
          return (
            <PressableArea
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              {option.icon && <option.icon size={20} color={colors[color]} />}
              <View style={styles.texts}>
                <Typography
                  variant="cardTitle"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={color}
                >
                  {option.label}
                </Typography>
                {option.description ? (
                  <Typography variant="secondary">{option.description}</Typography>
                ) : null}
              </View>
              {isSelected && <Check size={20} strokeWidth={2.5} color={colors.primary} />}
            </PressableArea>
          );
        })}
      </View>
    </BottomSheet>
  );
};

const useStyles = createStyles(({ colors }) => ({
  options: { marginHorizontal: -SPACING.md },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
  selected: { backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: 2 },
}));
