import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { isSessionOverdue } from '../../domain/liveSession';
import { useAccount } from '../../hooks/useAccount';
import { useSessionClock } from '../../hooks/useSessionClock';
import type { ScreenProps } from '../../types/navigation';
import { LiveSessionView } from './LiveSessionView';
import { OverdueSessionView } from './OverdueSessionView';

export const LiveSessionScreen = ({
  navigation,
}: ScreenProps<'LiveSession'>): ReactElement | null => {
  const { liveSession, coachingSessions } = useAccount().stores;
  const isFocused = useIsFocused();
  const storedSession = useStore(liveSession);
  // The last state stays on screen between the end of the session and the next screen.
  const [session, setSession] = useState(storedSession);
  if (storedSession && storedSession !== session) setSession(storedSession);
  const isOverdue = useSessionClock(now => session !== null && isSessionOverdue(session, now));

  useEffect(() => {
    if (storedSession || !isFocused) return;
    if (session && coachingSessions.get(session.id)) {
      navigation.replace('SessionDebrief', { sessionId: session.id });
    } else {
      navigation.goBack();
    }
  }, [storedSession, isFocused, session, coachingSessions, navigation]);

  if (!session) return null;
  return isOverdue ? (
    <OverdueSessionView session={session} />
  ) : (
    <LiveSessionView session={session} />
  );
};
