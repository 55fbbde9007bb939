import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import type { SealGoal } from '../../domain/seals';
import { GUTTER, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { GoalArtwork } from './GoalArtwork';
import { formatGoalLabel } from './sealTexts';

interface SealCarouselProps {
  title: string;
  goals: SealGoal[];
  onSelect: (goal: SealGoal) => void;
}

const SEAL_WIDTH = 62;
const MIN_ITEM_WIDTH = 84;
const ITEMS_PER_ROW = 4;
const HORIZONTAL_INSET = GUTTER + SPACING.sm + 1;

const formatCaption = ({ earnedAt, completedCount, requiredCount }: SealGoal): string => {
  if (earnedAt !== undefined) return 'Earned';
  return requiredCount > 0 ? `${completedCount} of ${requiredCount}` : 'Soon';
};

/** A row of seals that scrolls sideways. */
export const SealCarousel = ({ title, goals, onSelect }: SealCarouselProps): ReactElement => {
  const { fontScale } = useTheme();
  const rowWidth = useWindowDimensions().width - 2 * HORIZONTAL_INSET;
  // Half a seal at the edge shows that a longer row scrolls.
  const visibleCount = goals.length > ITEMS_PER_ROW ? ITEMS_PER_ROW - 0.5 : ITEMS_PER_ROW;
  const itemWidth = Math.max(MIN_ITEM_WIDTH * fontScale, rowWidth / visibleCount);
  const earnedCount = goals.filter(goal => goal.earnedAt !== undefined).length;

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Typography variant="overline" style={styles.title}>
          {title}
        </Typography>
        {earnedCount > 0 && <Typography variant="caption">{earnedCount} earned</Typography>}
      </View>
      <FlatList
        horizontal
        data={goals}
        extraData={itemWidth}
        initialNumToRender={5}
        windowSize={3}
        contentContainerStyle={styles.list}
        renderItem={({ item: goal }) => (
          <PressableArea
            aria-label={formatGoalLabel(goal)}
            onPress={() => onSelect(goal)}
            style={[styles.item, { width: itemWidth }]}
          >
            <GoalArtwork goal={goal} width={SEAL_WIDTH} />
            <Typography variant="caption" color="text" align="center" numberOfLines={3}>
              {goal.title}
            </Typography>
            <Typography
              variant="caption"
              color={goal.earnedAt === undefined ? 'textMuted' : 'success'}
              align="center"
              isTabular
              style={styles.caption}
            >
              {formatCaption(goal)}
            </Typography>
          </PressableArea>
        )}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.lg, gap: SPACING.md },
  header: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  item: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  caption: { marginTop: 'auto' },
});
