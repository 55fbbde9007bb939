import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { getCurrentPhase, getTotalSec } from '../../domain/liveSession';
import { useAccount } from '../../hooks/useAccount';
import { useSessionClock } from '../../hooks/useSessionClock';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { getSessionTitle } from '../session/formatSession';

export const RunningSessionCard = (): ReactElement | null => {
  const navigation = useNavigation();
  const { colors, isNarrow } = useTheme();
  const styles = useStyles();
  const session = useStore(useAccount().stores.liveSession);
  const totalMin = useSessionClock(now =>
    session ? Math.floor(getTotalSec(session, now) / 60) : 0
  );
  if (!session) return null;

  const status = session.isPaused ? 'Session paused' : 'Session in progress';
  const position = `${getCurrentPhase(session).name} · ${totalMin} of ${session.plannedMin} min`;

  return (
    <Card
      aria-label={`${status}: ${position}. Return to the session`}
      onPress={() => navigation.navigate('LiveSession')}
      style={styles.card}
    >
      <View style={styles.row}>
        {!isNarrow && <IconTile icon={session.isPaused ? Pause : Timer} size={48} />}
        <View style={styles.texts}>
          <Typography variant="overline" color="primary">
            {status}
          </Typography>
          <Typography variant="cardTitle" numberOfLines={1}>
            {getSessionTitle(session)}
          </Typography>
          <Typography variant="secondary" isTabular>
            {position}
          </Typography>
        </View>
        <ChevronRight size={20} color={colors.primary} />
      </View>
      <ProgressBar progress={totalMin / session.plannedMin} label="Planned time used" height={4} />
    </Card>
  );
};

const useStyles = createStyles(({ colors }) => ({
  card: { borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
}));
