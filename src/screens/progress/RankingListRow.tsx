import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';
import { getInitials, type RankedRow } from '../../domain/ranking';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/formatText';

interface RankingListRowProps {
  row: RankedRow;
  /** A second line under the name. */
  note: string | undefined;
}

const AVATAR_SIZE = 36;
const LAST_HIGHLIGHTED_RANK = 3;

export const RankingListRow = ({ row, note }: RankingListRowProps): ReactElement => {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const { rank, displayName, activityScore, isMe } = row;
  const isLeading = rank !== undefined && rank <= LAST_HIGHLIGHTED_RANK;
  const label = [rank && `Rank ${rank}`, displayName, note, formatCount(activityScore, 'point')];
  const otherInitialsColor = isLeading ? 'accent' : 'textBody';

  return (
    <View
      accessible
      role="listitem"
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.row, isMe && styles.ownRow]}
    >
      <Typography
        variant="row"
        color={isLeading ? 'text' : 'textBody'}
        weight={isLeading ? 'bold' : 'medium'}
        align="center"
        isTabular
        style={styles.rank}
      >
        {rank ?? '–'}
      </Typography>
      {!isNarrow && (
        <View style={[styles.avatar, isLeading && styles.leadingAvatar, isMe && styles.ownAvatar]}>
          <Typography
            variant="caption"
            weight="bold"
            color={isMe ? 'onFill' : otherInitialsColor}
            maxFontSizeMultiplier={1}
          >
            {getInitials(displayName)}
          </Typography>
        </View>
      )}
      <View style={styles.texts}>
        <Typography variant="row" weight={isMe ? 'semibold' : 'medium'} numberOfLines={3}>
          {displayName}
        </Typography>
        {note ? (
          <Typography variant="caption" color="textBody">
            {note}
          </Typography>
        ) : null}
      </View>
      <Typography variant="row" isTabular>
        {activityScore}
      </Typography>
    </View>
  );
};

const useStyles = createStyles(({ colors, fontScale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingVertical: 6,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
  },
  ownRow: { backgroundColor: colors.primaryTint },
  rank: { minWidth: 22 * fontScale },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  leadingAvatar: { backgroundColor: colors.accentTint },
  ownAvatar: { backgroundColor: colors.primary },
  texts: { flex: 1, marginLeft: 2 },
}));
