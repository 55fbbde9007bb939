import type { PlaybackState } from '../../services/playback/playbackState';
import { isFailureStatus } from '../../services/playback/playbackState';

const FAILURE_MESSAGES = {
  lesson: {
    offline: 'Download this lesson or connect to the internet.',
    failed: 'This video can’t be played right now.',
  },
  episode: {
    offline: 'Connect to the internet to listen.',
    failed: 'This episode can’t be played right now.',
  },
};

export const getFailureMessage = ({ item, status }: PlaybackState): string | undefined =>
  item && isFailureStatus(status) ? FAILURE_MESSAGES[item.kind][status] : undefined;
