import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Typography } from '../../components/Typography';
import { assignRanks, type RankingRow, TOP_ROW_COUNT } from '../../domain/ranking';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { RankingListRow } from './RankingListRow';

interface RankingListProps {
  rows: RankingRow[];
}

export const RankingList = ({ rows }: RankingListProps): ReactElement => {
  const { colors } = useTheme();
  const isHidden = useStore(
    useAccount().ranking.visibility,
    visibility => visibility.isHidden && !visibility.isPending
  );
  const ownNote = isHidden ? 'You · hidden from others' : 'You';
  const hasPoints = rows.some(row => row.activityScore > 0);

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Typography variant="overline" style={styles.title}>
          Most active in your group
        </Typography>
        <Typography variant="overline">Points</Typography>
      </View>
      <View role="list" aria-label="Ranking">
        {assignRanks(rows).map((row, index) => (
          <View key={index}>
            {index === TOP_ROW_COUNT && (
              <View aria-hidden style={styles.gap}>
                <Ellipsis size={18} color={colors.textMuted} />
              </View>
            )}
            <RankingListRow row={row} note={row.isMe ? ownNote : undefined} />
          </View>
        ))}
      </View>
      {!hasPoints && (
        <Typography variant="secondary" align="center" style={styles.hint}>
          Your group is just setting out. Start a lesson to earn the first points.
        </Typography>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { padding: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm },
  title: { flex: 1 },
  gap: { alignItems: 'center' },
  hint: { padding: SPACING.md },
});
