import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { AfterFirstFocus } from '../../components/AfterFirstFocus';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { RunningSessionCard } from '../home/RunningSessionCard';
import { MethodOverview } from './MethodOverview';
import { RecentSessions } from './RecentSessions';
import { StartCard } from './StartCard';
import { useSessionHistory } from './useSessionHistory';

const DEFAULT_PLANNED_MIN = 60;

export const SessionScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { stores, sessionGuide } = useAccount();
  const livePlannedMin = useStore(stores.liveSession, session => session?.plannedMin);
  const isLive = livePlannedMin !== undefined;
  const history = useSessionHistory();
  const refreshControl = useRefreshControl(() => sessionGuide.method.refresh());
  const [plannedMin, setPlannedMin] = useState(DEFAULT_PLANNED_MIN);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isLive) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isLive]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title="Session"
          actions={
            <IconButton
              icon={History}
              label="Practice log"
              variant="surface"
              onPress={() => navigation.navigate('SessionHistory')}
            />
          }
        />
      }
      {...refreshControl}
    >
      <StorageFailureStrip />
      {isLive ? (
        <RunningSessionCard />
      ) : (
        <StartCard
          sessions={history.sessions}
          plannedMin={plannedMin}
          onPlannedMinChange={setPlannedMin}
        />
      )}
      <MethodOverview plannedMin={livePlannedMin ?? plannedMin} />
      <AfterFirstFocus>
        <RecentSessions {...history} />
      </AfterFirstFocus>
    </Screen>
  );
};
