import type { RankingRow } from '../../domain/ranking';
import { rankingRowSchema } from '../../domain/ranking';
import type { Unsubscribe } from '../../types/device';
import type { AccountContext } from '../account/createAccountContext';
import type { CachedResource } from '../account/createCachedResource';
import { createCachedResource } from '../account/createCachedResource';
import { subscribeWithRetry } from '../account/subscribeWithRetry';
import type { Catalog } from '../catalog/createCatalog';
import type { RankingVisibility } from './createRankingVisibility';
import { createRankingVisibility } from './createRankingVisibility';
import { createThrottle } from './createThrottle';

export const REFRESH_INTERVAL_MS = 5_000;

export interface Ranking extends RankingVisibility {
  getRows(runId: string): CachedResource<RankingRow>;
  /** Keeps the rows of `runId` current until the returned function is called. One run at a time. */
  watchRun(runId: string): Unsubscribe;
}

export const createRanking = (context: AccountContext, catalog: Catalog): Ranking => {
  const { services, lifecycle } = context;
  const rowsByRunId = new Map<string, CachedResource<RankingRow>>();
  let activeWatch: { rows: CachedResource<RankingRow>; stop: Unsubscribe } | undefined;

  const getRows = (runId: string): CachedResource<RankingRow> => {
    const rows =
      rowsByRunId.get(runId) ??
      createCachedResource(context, {
        name: `ranking.${runId}`,
        itemSchema: rankingRowSchema,
        fetchItems: () => services.ranking.fetchRows(runId),
      });
    rowsByRunId.set(runId, rows);
    return rows;
  };

  const watchRun = (runId: string): Unsubscribe => {
    activeWatch?.stop();
    const rows = getRows(runId);
    const throttle = createThrottle(() => rows.refresh(), REFRESH_INTERVAL_MS);
    throttle.requestRun();
    const unsubscribe = subscribeWithRetry<void>(
      observer => services.ranking.subscribeToScoreChanges(runId, observer),
      throttle.requestRun
    );

    const stop = (): void => {
      throttle.cancel();
      unsubscribe();
      if (activeWatch?.stop === stop) activeWatch = undefined;
    };
    activeWatch = { rows, stop };
    return stop;
  };

  // Hiding changes no score, so the listener alone would keep showing a hidden participant.
  catalog.onContentSync(() => void activeWatch?.rows.refresh());
  lifecycle.onDispose(() => activeWatch?.stop());

  return { ...createRankingVisibility(context), getRows, watchRun };
};
