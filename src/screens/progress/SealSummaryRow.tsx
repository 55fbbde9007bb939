import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import type { SealGoal } from '../../domain/seals';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { GoalArtwork } from './GoalArtwork';
import { formatGoalLabel, formatGoalStatus } from './sealTexts';

interface SealSummaryRowProps {
  heading: string;
  goal: SealGoal;
  sealWidth: number;
  onSelect: (goal: SealGoal) => void;
}

export const SealSummaryRow = ({
  heading,
  goal,
  sealWidth,
  onSelect,
}: SealSummaryRowProps): ReactElement => {
  const { colors, isNarrow } = useTheme();

  return (
    <PressableArea
      aria-label={formatGoalLabel(goal)}
      onPress={() => onSelect(goal)}
      style={styles.row}
    >
      <GoalArtwork goal={goal} width={sealWidth} />
      <View style={styles.texts}>
        <Typography variant="overline">{heading}</Typography>
        <Typography variant="cardTitle">{goal.title}</Typography>
        <Typography
          variant="secondary"
          color={goal.earnedAt === undefined ? 'textBody' : 'success'}
        >
          {formatGoalStatus(goal)}
        </Typography>
      </View>
      {!isNarrow && <ChevronRight size={18} color={colors.textMuted} />}
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs, marginLeft: SPACING.xs },
});
