import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodStepper } from '../../components/PeriodStepper';
import { StatTile } from '../../components/StatTile';
import type { DiaryRecords } from '../../domain/diaryItems';
import { buildWeekOverview, shiftWeek } from '../../domain/weekOverview';
import { SPACING } from '../../theme/spacing';
import { getWeekStartKey, parseDateKey } from '../../utils/dateKeys';
import { formatWeek } from './formatDiaryText';
import { ReviewCard } from './ReviewCard';

interface WeekSummaryProps {
  records: DiaryRecords;
  todayKey: string;
}

const WEEK_NAMES_BY_OFFSET: Record<number, string> = { 0: 'This week', [-1]: 'Last week' };

export const WeekSummary = memo(function WeekSummary({
  records,
  todayKey,
}: WeekSummaryProps): ReactElement {
  const [weekOffset, setWeekOffset] = useState(0);
  const today = parseDateKey(todayKey);
  const weekStart = shiftWeek(getWeekStartKey(today), weekOffset);
  const overview = buildWeekOverview(records, weekStart);

  return (
    <View style={styles.summary}>
      <PeriodStepper
        unit="week"
        label={WEEK_NAMES_BY_OFFSET[weekOffset] ?? formatWeek(weekStart, today)}
        onPrevious={() => setWeekOffset(weekOffset - 1)}
        onNext={() => setWeekOffset(weekOffset + 1)}
        isNextDisabled={weekOffset === 0}
      />
      <View style={styles.tiles}>
        <StatTile
          label="Answers"
          value={overview.answerCount}
          icon={MessageCircle}
          tone="warning"
        />
        <StatTile label="Entries" value={overview.entryCount} icon={PenLine} tone="primary" />
      </View>
      <View style={styles.tiles}>
        <StatTile
          label="Sessions"
          value={overview.sessionCount}
          icon={MessagesSquare}
          tone="success"
        />
        <StatTile label="Minutes studied" value={overview.studiedMin} icon={Clock} tone="accent" />
      </View>
      <ReviewCard records={records} weekStart={weekStart} todayKey={todayKey} />
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.md },
});
