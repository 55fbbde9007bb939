import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { RADII } from '../../theme/radii';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { CONTROL_COLORS, type ControlAppearance } from './controlAppearance';
import { PlayerLabel } from './PlayerLabel';

interface OptionButtonProps {
  appearance: ControlAppearance;
  icon: LucideIcon;
  /** The name for screen readers. */
  label: string;
  text: string;
  /** The option differs from its default. */
  isActive: boolean;
  onPress: () => void;
}

export const OptionButton = ({
  appearance,
  icon: Icon,
  label,
  text,
  isActive,
  onPress,
}: OptionButtonProps): ReactElement => {
  const { colors } = useTheme();
  const { content, progress, chip } = CONTROL_COLORS[appearance];

  return (
    <PressableArea aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, { backgroundColor: colors[chip] }]}>
        <Icon size={16} color={colors[isActive ? progress : content]} />
        <PlayerLabel color={content}>{text}</PlayerLabel>
      </View>
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.sm },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
});
