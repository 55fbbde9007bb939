import type { MediaPlayer } from '../src/types/player';

export const createFakePlayer = (): MediaPlayer => ({});
