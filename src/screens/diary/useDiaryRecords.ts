import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { DiaryRecords } from '../../domain/diaryItems';
import { useAccount } from '../../hooks/useAccount';
import { DIARY_STORE_NAMES, loadDiaryStores } from '../../services/diary/preloadDiaryStores';
import type { AccountStores } from '../../store/createAccountStores';

type DiaryRecordsState = DiaryRecords | 'loading' | 'error';

const readDiaryRecords = (stores: AccountStores): DiaryRecordsState => {
  const statuses = DIARY_STORE_NAMES.map(name => stores[name].getState().status);
  if (statuses.includes('error')) return 'error';
  if (statuses.includes('loading')) return 'loading';
  return {
    diaryEntries: stores.diaryEntries.getState().records,
    promptAnswers: stores.promptAnswers.getState().records,
    lessonNotes: stores.lessonNotes.getState().records,
    coachingSessions: stores.coachingSessions.getState().records,
    studyDays: stores.studyDays.getState().records,
  };
};

/** Follows the stores only while the screen is focused, so typing in an editor above it is free. */
export const useDiaryRecords = (): DiaryRecordsState => {
  const { stores } = useAccount();
  const [state, setState] = useState(() => readDiaryRecords(stores));

  useFocusEffect(
    useCallback(() => {
      const refreshState = (): void => {
        const nextState = readDiaryRecords(stores);
        setState(previous => (shallow(previous, nextState) ? previous : nextState));
      };
      const unsubscribers = DIARY_STORE_NAMES.map(name => stores[name].subscribe(refreshState));
      refreshState();
      void loadDiaryStores(stores);
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    }, [stores])
  );

  return state;
};
