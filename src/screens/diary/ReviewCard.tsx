import { useNavigation } from '@react-navigation/native';
import { isSunday } from 'date-fns/isSunday';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useMemo } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getWeeklyReviewId } from '../../domain/diaryEntry';
import type { DiaryRecords } from '../../domain/diaryItems';
import { buildWeekOverview, hasActivity, shiftWeek } from '../../domain/weekOverview';
import { getWeekStartKey, parseDateKey } from '../../utils/dateKeys';

interface ReviewCardProps {
  records: DiaryRecords;
  weekStart: string;
  todayKey: string;
}

export const ReviewCard = ({ records, weekStart, todayKey }: ReviewCardProps): ReactElement => {
  const navigation = useNavigation();
  const today = parseDateKey(todayKey);
  const isCurrentWeek = weekStart === getWeekStartKey(today);
  const previousWeekStart = shiftWeek(weekStart, -1);
  const isWritten = records.diaryEntries.has(getWeeklyReviewId(weekStart));
  const isPreviousReviewOpen = useMemo(
    () =>
      isCurrentWeek &&
      !records.diaryEntries.has(getWeeklyReviewId(previousWeekStart)) &&
      hasActivity(buildWeekOverview(records, previousWeekStart)),
    [isCurrentWeek, previousWeekStart, records]
  );

  const getDescription = (): string => {
    if (isWritten) return 'Written. Read it or add to it.';
    if (!isCurrentWeek) return 'You can still look back on this week.';
    return isSunday(today) ? 'Take five minutes to look back.' : 'For Sunday, or start it now.';
  };

  return (
    <ListGroup>
      <ListRow
        icon={isWritten ? Check : CalendarCheck}
        tone={isWritten ? 'success' : 'accent'}
        title="Sunday review"
        description={getDescription()}
        onPress={() => navigation.navigate('WeeklyReview', { weekStart })}
      />
      {isPreviousReviewOpen && (
        <ListRow
          icon={CalendarClock}
          tone="neutral"
          title="Last week’s review"
          description="Still open, whenever you like."
          onPress={() => navigation.navigate('WeeklyReview', { weekStart: previousWeekStart })}
        />
      )}
    </ListGroup>
  );
};
