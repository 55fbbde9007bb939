import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import type { SealGoal } from '../../domain/seals';
import { SPACING } from '../../theme/spacing';
import { GoalArtwork } from './GoalArtwork';
import { formatGoalStatus, formatRemainingSteps, SEAL_TEXTS } from './sealTexts';

interface SealDetailSheetProps {
  goal: SealGoal;
  isVisible: boolean;
  onClose: () => void;
}

export const SealDetailSheet = ({
  goal,
  isVisible,
  onClose,
}: SealDetailSheetProps): ReactElement => {
  const { name, rule, earnedMessage } = SEAL_TEXTS[goal.kind];
  const isEarned = goal.earnedAt !== undefined;

  return (
    <BottomSheet isVisible={isVisible} title={name} onClose={onClose}>
      <View style={styles.content}>
        <GoalArtwork goal={goal} width={goal.kind === 'training' ? 184 : 152} />
        <Typography variant="title" align="center">
          {goal.title}
        </Typography>
        <Tag
          label={formatGoalStatus(goal)}
          tone={isEarned ? 'success' : 'primary'}
          icon={isEarned ? Check : undefined}
          style={styles.tag}
        />
        <Typography align="center" style={styles.message}>
          {isEarned
            ? `${earnedMessage} This seal is yours to keep.`
            : `${formatRemainingSteps(goal)} ${rule}`}
        </Typography>
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  message: { maxWidth: 280 },
  tag: { alignSelf: 'center' },
});
