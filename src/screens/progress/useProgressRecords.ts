import { useShallow } from 'zustand/react/shallow';
import type { CoachingSession } from '../../domain/coachingSession';
import type { LessonProgress } from '../../domain/lessonProgress';
import type { StudyDaysByDate } from '../../domain/rhythm';
import type { Seal } from '../../domain/seals';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import type { RecordStoreState } from '../../store/createRecordStore';

export interface ProgressRecords {
  /** Only the completed lessons, so that a lesson that is playing renders nothing here. */
  progress: ReadonlyMap<string, LessonProgress>;
  sessions: ReadonlyMap<string, CoachingSession>;
  seals: ReadonlyMap<string, Seal>;
  studyDays: StudyDaysByDate;
}

interface ProgressRecordsState {
  isReady: boolean;
  hasFailed: boolean;
  records: ProgressRecords;
  reload: () => Promise<unknown>;
}

const selectState = <Data>(state: RecordStoreState<Data>): RecordStoreState<Data> => state;

/** The stored records that the Progress screen is computed from. */
export const useProgressRecords = (): ProgressRecordsState => {
  const { stores, seals: sealTracker } = useAccount();
  const progress = useRecordStore(
    stores.progress,
    useShallow(({ records }) => new Map([...records].filter(([, row]) => row.completed)))
  );
  const sessions = useRecordStore(stores.coachingSessions, selectState);
  const seals = useRecordStore(sealTracker.store, selectState);
  const studyDays = useRecordStore(stores.studyDays, selectState);
  const states = [sessions, seals, studyDays];

  return {
    isReady: states.every(({ status }) => status === 'ready'),
    hasFailed: states.some(({ status }) => status === 'error'),
    records: {
      progress,
      sessions: sessions.records,
      seals: seals.records,
      studyDays: studyDays.records,
    },
    reload: () =>
      Promise.all([
        stores.coachingSessions.load(),
        sealTracker.store.load(),
        stores.studyDays.load(),
      ]),
  };
};
