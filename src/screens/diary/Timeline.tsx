import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement, useMemo } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import type { DiaryItem, DiaryRecords } from '../../domain/diaryItems';
import { getDiaryItemKey, listTimelineItems } from '../../domain/diaryItems';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { parseDateKey, toDateKey } from '../../utils/dateKeys';
import { formatDay } from '../../utils/formatDates';
import { PrivacyNote } from './PrivacyNote';
import { TimelineRow } from './TimelineRow';
import { useOpenDiaryItem } from './useOpenDiaryItem';
import { WeekSummary } from './WeekSummary';

interface TimelineProps {
  records: DiaryRecords;
  todayKey: string;
}

export const Timeline = memo(function Timeline({ records, todayKey }: TimelineProps): ReactElement {
  const padding = useScreenPadding({ hasFloatingButton: true });
  const openItem = useOpenDiaryItem();
  const { diaryEntries, promptAnswers, lessonNotes, coachingSessions } = records;
  // Study time changes while a lesson plays, and must not rebuild the list.
  const items = useMemo(
    () => listTimelineItems({ diaryEntries, promptAnswers, lessonNotes, coachingSessions }),
    [diaryEntries, promptAnswers, lessonNotes, coachingSessions]
  );

  // Days are found per visible row, because grouping thousands of items would delay the tab.
  const renderItem: ListRenderItem<DiaryItem> = ({ item, index }) => {
    const previousItem = items[index - 1];
    const isFirstOfDay = !previousItem || toDateKey(previousItem.time) !== toDateKey(item.time);
    const dayLabel = isFirstOfDay ? formatDay(item.time, parseDateKey(todayKey)) : undefined;
    return <TimelineRow item={item} dayLabel={dayLabel} onOpen={openItem} />;
  };

  return (
    <FlatList
      data={items}
      keyExtractor={getDiaryItemKey}
      renderItem={renderItem}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <>
          <PrivacyNote />
          <StorageFailureStrip />
          <WeekSummary records={records} todayKey={todayKey} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={NotebookPen}
          title="A blank page"
          message="Tap + to write your first entry. Your answers, lesson notes and session debriefs gather here too."
        />
      }
    />
  );
});
