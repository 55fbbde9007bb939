import type { AccountContext } from '../account/createAccountContext';

export type Playback = {
  isPlaying(): boolean;
  pause(): void;
  /** The player's position when it holds the lesson, or else the saved one. */
  getLessonPositionSec(lessonId: string): number;
  playLessonFrom(lessonId: string, positionSec: number): void;
};

export const createPlayback = (_context: AccountContext, _dependencies: object): Playback => ({
  isPlaying: () => false,
  pause: () => {},
  getLessonPositionSec: () => 0,
  playLessonFrom: () => {},
});
