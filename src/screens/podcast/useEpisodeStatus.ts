import type { PodcastEpisode } from '../../domain/contentDocuments';
import { isNearEnd } from '../../domain/playback';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import type { EpisodeProgress } from '../../services/playback/createPodcastFeed';
import { formatDay } from '../../utils/formatDates';
import { formatMinutes } from '../../utils/formatText';

interface EpisodeStatus {
  isNew: boolean;
  /** The publication day, and how much is left once the episode was started. */
  detail: string;
}

const formatListeningState = (progress: EpisodeProgress | undefined): string => {
  if (!progress?.positionSec || !progress.durationSec) return '';
  const { positionSec, durationSec } = progress;
  if (isNearEnd(positionSec, durationSec)) return ' · Played';
  return ` · ${formatMinutes(Math.ceil((durationSec - positionSec) / 60))} left`;
};

export const useEpisodeStatus = (episode: PodcastEpisode, now: number): EpisodeStatus => {
  const { progress } = useAccount().podcast;
  const isNew = useRecordStore(
    progress,
    ({ status, records }) => status === 'ready' && !records.get(episode.id)?.seen
  );
  const listeningState = useRecordStore(progress, ({ records }) =>
    formatListeningState(records.get(episode.id))
  );
  return { isNew, detail: formatDay(episode.publishedAt, now) + listeningState };
};
