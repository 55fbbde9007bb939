import PenLine from 'lucide-react-native/icons/pen-line';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import { hasText } from '../../domain/textLimit';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

interface PinnedGoalProps {
  goal: string;
  onPress: () => void;
}

export const PinnedGoal = ({ goal, onPress }: PinnedGoalProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasGoal = hasText(goal);

  return (
    <PressableArea
      aria-label={hasGoal ? `Client’s goal: ${goal}` : 'Pin the client’s goal'}
      onPress={onPress}
      style={styles.strip}
    >
      <Target size={18} color={colors.accent} />
      <Typography
        variant="row"
        color={hasGoal ? 'text' : 'accent'}
        numberOfLines={2}
        style={styles.text}
      >
        {hasGoal ? goal.trim() : 'Pin the client’s goal'}
      </Typography>
      <PenLine size={16} color={colors.accent} />
    </PressableArea>
  );
};

const useStyles = createStyles(({ colors }) => ({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
