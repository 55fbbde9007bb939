import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import { getSessionDurationSec } from '../../domain/coachingSession';
import { SPACING } from '../../theme/spacing';
import type { ScreenProps } from '../../types/navigation';
import { DebriefFields } from './DebriefFields';
import { formatDuration } from './formatSession';
import { SessionGate } from './SessionGate';

export const SessionDebriefScreen = ({
  navigation,
  route,
}: ScreenProps<'SessionDebrief'>): ReactElement => (
  <SessionGate sessionId={route.params.sessionId}>
    {session => (
      <Screen
        header={<BackHeader />}
        footer={
          <Button
            label={session.debrief ? 'Done' : 'Skip for now'}
            variant={session.debrief ? 'primary' : 'secondary'}
            size="large"
            onPress={() => navigation.replace('SessionDetail', route.params)}
          />
        }
      >
        <StorageFailureStrip />
        <View style={styles.intro}>
          <Tag
            icon={Check}
            tone="success"
            label={`Session saved · ${formatDuration(getSessionDurationSec(session))}`}
          />
          <Typography role="heading" variant="screenTitle">
            One-minute debrief
          </Typography>
          <Typography>Two lines while it’s fresh. They go into your diary.</Typography>
        </View>
        <Card style={styles.card}>
          <DebriefFields
            session={session}
            toTryHint="You’ll see this when you start your next session."
          />
        </Card>
      </Screen>
    )}
  </SessionGate>
);

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, marginBottom: SPACING.sm },
  card: { gap: SPACING.lg },
});
