import type { AccountStores } from '../../store/createAccountStores';
import type { AccountContext } from '../account/createAccountContext';

const PRELOAD_DELAY_MS = 500;

export const DIARY_STORE_NAMES = [
  'diaryEntries',
  'promptAnswers',
  'lessonNotes',
  'coachingSessions',
  'studyDays',
] as const;

/** Never rejects: each store reports a failed read in its status. */
export const loadDiaryStores = (stores: AccountStores): Promise<unknown> =>
  Promise.allSettled(DIARY_STORE_NAMES.map(name => stores[name].load()));

/** Reads the diary's records after Home is drawn, so that the Diary tab opens without a wait. */
export const preloadDiaryStores = ({ stores, lifecycle }: AccountContext): void => {
  lifecycle.onStart(() => {
    const timer = setTimeout(() => loadDiaryStores(stores), PRELOAD_DELAY_MS);
    lifecycle.onDispose(() => clearTimeout(timer));
  });
};
