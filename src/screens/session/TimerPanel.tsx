import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import type { LiveSession } from '../../domain/liveSession';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/spacing';
import { PhaseTimer } from './PhaseTimer';
import { TotalTimer } from './TotalTimer';

interface TimerPanelProps {
  session: LiveSession;
  onOpenNotes: () => void;
}

export const TimerPanel = ({ session, onOpenNotes }: TimerPanelProps): ReactElement => {
  const { sessionGuide } = useAccount();
  const { isPaused } = session;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume' : 'Pause'}
          variant="muted"
          color={isPaused ? 'primary' : 'text'}
          onPress={isPaused ? sessionGuide.resumeSession : sessionGuide.pauseSession}
          style={styles.button}
        />
        <PhaseTimer session={session} />
        <IconButton
          icon={NotebookPen}
          label="Notes"
          variant="muted"
          onPress={onOpenNotes}
          style={styles.button}
        />
      </View>
      <TotalTimer session={session} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  button: { width: 48, height: 48 },
});
