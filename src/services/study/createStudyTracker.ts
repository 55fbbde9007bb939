import type { AccountContext } from '../account/createAccountContext';

export type StudyTracker = {
  /** Called when a lesson starts or stops playing, and on each of its time updates. */
  reportPlayback(isPlaying: boolean): void;
  /** Called when the Lesson screen gains or loses focus. */
  setLessonScreenOpen(isOpen: boolean): void;
  /** Called on each touch of the Lesson screen. */
  reportTouch(): void;
};

export const createStudyTracker = (_context: AccountContext): StudyTracker => ({
  reportPlayback: () => {},
  setLessonScreenOpen: () => {},
  reportTouch: () => {},
});
