import type { MediaPlayer } from '../../types/player';

export const createMediaPlayer = (): MediaPlayer => ({});
