import type { PodcastEpisode } from '../../src/domain/contentDocuments';
import { getRelativeTime } from './relativeTime';

type PublishedEpisode = Omit<PodcastEpisode, 'publishedAt'> & { publishedAt: string };

const EPISODES = [
  { id: 'episode-41', dayOffset: -22, title: 'The advice you were about to give' },
  { id: 'episode-42', dayOffset: -15, title: 'Finding your first five clients' },
  { id: 'episode-43', dayOffset: -8, title: 'What a bad session can teach you' },
  { id: 'episode-44', dayOffset: -1, title: 'When the client says “I don’t know”' },
];

export const buildPodcastEpisodes = (mediaUrl: string, now: Date): PublishedEpisode[] =>
  EPISODES.map(({ dayOffset, ...episode }) => ({
    ...episode,
    publishedAt: getRelativeTime(now, dayOffset, '07:00').toISOString(),
    audioUrl: `${mediaUrl}/podcast.mp3`,
  }));
