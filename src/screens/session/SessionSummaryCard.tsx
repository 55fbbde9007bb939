import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientView } from '../../components/GradientView';
import { Typography } from '../../components/Typography';
import type { CoachingSession } from '../../domain/coachingSession';
import { getSessionDurationSec, isGuidedSession } from '../../domain/coachingSession';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useNow } from '../../hooks/useNow';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { formatDay } from '../../utils/formatDates';
import { formatDuration, getSessionTitle } from './formatSession';

interface SessionSummaryCardProps {
  session: CoachingSession;
}

export const SessionSummaryCard = ({ session }: SessionSummaryCardProps): ReactElement => {
  const formatTime = useFormatTime();
  const now = useNow();
  const { startedAt, endedAt, plannedMin } = session;

  return (
    <GradientView style={styles.card}>
      <View>
        <Typography variant="title" color="onFill">
          {getSessionTitle(session)}
        </Typography>
        <Typography variant="secondary" weight="medium" color="onFill" isTabular>
          {`${formatDay(startedAt, now)}, ${formatTime(startedAt)} – ${formatTime(endedAt)}`}
        </Typography>
      </View>
      <View style={styles.duration}>
        <Typography variant="screenTitle" color="onFill" isTabular>
          {formatDuration(getSessionDurationSec(session))}
        </Typography>
        <Typography variant="secondary" weight="medium" color="onFill">
          {isGuidedSession(session) ? `of ${plannedMin} min planned` : 'held without the guide'}
        </Typography>
      </View>
    </GradientView>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.group },
  duration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
