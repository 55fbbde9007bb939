import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { DiaryItem } from '../../domain/diaryItems';
import { useAccount } from '../../hooks/useAccount';

export const useOpenDiaryItem = (): ((item: DiaryItem) => void) => {
  const navigation = useNavigation();
  const { catalog } = useAccount();

  return useCallback(
    item => {
      switch (item.kind) {
        case 'entry':
          return navigation.navigate('DiaryEntry', { entryId: item.id });
        case 'review':
          return navigation.navigate('WeeklyReview', { weekStart: item.weekStart });
        case 'answer':
          return navigation.navigate('DiaryAnswer', { promptId: item.id });
        case 'debrief':
        case 'sessionNotes':
          return navigation.navigate('SessionDetail', { sessionId: item.id });
        case 'lessonNote':
          return catalog.findLesson(item.lessonId)
            ? navigation.navigate('Lesson', {
                lessonId: item.lessonId,
                startSec: item.positionSec,
                shouldPlay: item.positionSec !== undefined,
              })
            : navigation.navigate('LessonNote', { noteId: item.id });
      }
    },
    [catalog, navigation]
  );
};
