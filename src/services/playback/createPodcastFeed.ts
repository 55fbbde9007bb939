import { z } from 'zod/v3';
import type { PodcastEpisode } from '../../domain/contentDocuments';
import { podcastEpisodeSchema, timestampSchema } from '../../domain/contentDocuments';
import type { RecordStore } from '../../store/createRecordStore';
import { createRecordStore } from '../../store/createRecordStore';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { CachedResource } from '../account/createCachedResource';
import { createCachedResource } from '../account/createCachedResource';
import type { Catalog } from '../catalog/createCatalog';

const MAX_EPISODE_COUNT = 50;
const MAX_FEED_AGE_MS = 15 * 60_000;

const episodeProgressSchema = z.object({
  seen: z.boolean(),
  positionSec: z.number().int().nonnegative(),
  /** 0 until the episode has been played, because the feed has no durations. */
  durationSec: z.number().int().nonnegative(),
  updatedAt: timestampSchema,
});

export type EpisodeProgress = z.infer<typeof episodeProgressSchema>;

export interface PodcastFeed {
  /** Newest first. */
  episodes: CachedResource<PodcastEpisode>;
  /** Keyed by episode id. It stays on the phone. */
  progress: RecordStore<EpisodeProgress>;
  refresh(): Promise<boolean>;
  markSeen(episodeIds: string[]): void;
  savePosition(episodeId: string, positionSec: number, durationSec: number): void;
}

export const createPodcastFeed = (context: AccountContext, catalog: Catalog): PodcastFeed => {
  const progress = createRecordStore(context.storage, 'episodeProgress', episodeProgressSchema);
  const episodes = createCachedResource(context, {
    name: 'podcastEpisodes',
    itemSchema: podcastEpisodeSchema,
    fetchItems: () => context.services.content.fetchPodcastEpisodes(MAX_EPISODE_COUNT),
  });

  catalog.onContentSync(() => void episodes.refresh(MAX_FEED_AGE_MS));

  return {
    episodes,
    progress,
    refresh: () => episodes.refresh(),
    markSeen: episodeIds =>
      runDetached(
        'Marking episodes as seen',
        progress.updateAll(
          episodeIds,
          previous =>
            previous ?? { seen: true, positionSec: 0, durationSec: 0, updatedAt: Date.now() }
        )
      ),
    savePosition: (episodeId, positionSec, durationSec) =>
      runDetached(
        'Saving the episode position',
        progress.save(episodeId, {
          seen: true,
          positionSec: Math.floor(positionSec),
          durationSec: Math.floor(durationSec),
          updatedAt: Date.now(),
        })
      ),
  };
};
