import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { Card } from '../../components/Card';
import { FreshnessStrip } from '../../components/FreshnessStrip';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { POINTS_PER_ACTIVE_DATE, POINTS_PER_COMPLETED_LESSON } from '../../domain/activityScore';
import { useAccount } from '../../hooks/useAccount';
import { useResource } from '../../hooks/useResource';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { RankingList } from './RankingList';
import { RankingPlaceholder } from './RankingPlaceholder';
import { RankingVisibilityRow } from './RankingVisibilityRow';

interface RankingSectionProps {
  runId: string;
}

export const RankingSection = ({ runId }: RankingSectionProps): ReactElement => {
  const styles = useStyles();
  const { ranking } = useAccount();
  const resource = ranking.getRows(runId);
  const { items: rows, fetchedAt, hasFailed } = useResource(resource);
  const refreshRows = (): Promise<boolean> => resource.refresh();

  useFocusEffect(useCallback(() => ranking.watchRun(runId), [ranking, runId]));

  return (
    <>
      <SectionHeader title="Ranking" />
      {rows && <FreshnessStrip fetchedAt={fetchedAt} hasFailed={hasFailed} onRetry={refreshRows} />}
      <Card isPadded={false}>
        {rows ? (
          <RankingList rows={rows} />
        ) : (
          <RankingPlaceholder hasFailed={hasFailed} onRetry={refreshRows} />
        )}
        <Typography variant="caption" weight="regular" style={styles.explanation}>
          Each completed lesson earns {POINTS_PER_COMPLETED_LESSON} points, and each day with lesson
          progress earns {POINTS_PER_ACTIVE_DATE}, here or on the website. Your diary and sessions
          never count.
        </Typography>
      </Card>
      <RankingVisibilityRow />
    </>
  );
};

const useStyles = createStyles(({ colors }) => ({
  explanation: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
