import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import type { CoachingSession } from '../../domain/coachingSession';
import type { SessionGroup } from '../../domain/practiceLog';
import {
  getPracticeTotals,
  groupSessionsByClient,
  groupSessionsByMonth,
} from '../../domain/practiceLog';
import { useNow } from '../../hooks/useNow';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { SPACING } from '../../theme/spacing';
import { describeGroup, describeTotals, getGroupTitle, type Grouping } from './formatSession';
import { PhaseSharesChart } from './PhaseSharesChart';
import { PracticeLogTabs, type PracticeLogTab } from './PracticeLogTabs';
import { PracticeTotalsCard } from './PracticeTotalsCard';
import { SessionGroupRow } from './SessionGroupRow';
import { SessionRow } from './SessionRow';

interface PracticeLogProps {
  /** Newest first. */
  sessions: CoachingSession[];
}

export const PracticeLog = ({ sessions }: PracticeLogProps): ReactElement => {
  const padding = useScreenPadding();
  const now = useNow();
  const [tab, setTab] = useState<PracticeLogTab>('sessions');
  const [openGroupKey, setOpenGroupKey] = useState<string>();
  const clientGroups = useMemo(() => groupSessionsByClient(sessions), [sessions]);
  const groups = useMemo(() => {
    if (tab === 'months') return groupSessionsByMonth(sessions);
    return tab === 'clients' ? clientGroups : [];
  }, [tab, sessions, clientGroups]);

  const totals = getPracticeTotals(clientGroups);
  const grouping: Grouping = tab === 'months' ? 'months' : 'clients';
  const openGroup = groups.find(group => group.key === openGroupKey);
  const maxGroupSec = Math.max(1, ...groups.map(group => group.totalSec));
  const items: (CoachingSession | SessionGroup)[] =
    tab === 'sessions' ? sessions : (openGroup?.sessions ?? groups);

  return (
    <>
      <PracticeLogTabs
        value={tab}
        onChange={nextTab => {
          setTab(nextTab);
          setOpenGroupKey(undefined);
        }}
      />
      <FlatList
        // Another list starts at its top, with a new render window.
        key={`${tab}-${openGroup?.key}`}
        data={items}
        // A list without rows has no control through which a keyboard could scroll it.
        tabIndex={items.length === 0 ? 0 : undefined}
        keyExtractor={item => ('key' in item ? `group-${item.key}` : item.id)}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={[padding, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            {openGroup && (
              <SectionHeader
                title={getGroupTitle(openGroup, grouping)}
                actionLabel={`All ${grouping}`}
                onAction={() => setOpenGroupKey(undefined)}
              />
            )}
            <PracticeTotalsCard
              totalSec={(openGroup ?? totals).totalSec}
              description={openGroup ? describeGroup(openGroup, grouping) : describeTotals(totals)}
            />
            {tab === 'phases' && <PhaseSharesChart sessions={sessions} />}
          </View>
        }
        renderItem={({ item }) =>
          'key' in item ? (
            <SessionGroupRow
              group={item}
              grouping={grouping}
              maxSec={maxGroupSec}
              onPress={() => setOpenGroupKey(item.key)}
            />
          ) : (
            <Card isPadded={false}>
              <SessionRow session={item} now={now} />
            </Card>
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.xs },
});
