import type { RankingRow } from '../domain/ranking';
import type { ServerObserver } from './backend';
import type { Unsubscribe } from './device';

export interface RankingService {
  /** The top 10 of the run, then the caller's row if it is not among them. */
  fetchRows(runId: string): Promise<RankingRow[]>;
  /** Signals once on connecting, then each time a score in the run changes. */
  subscribeToScoreChanges(runId: string, observer: ServerObserver<void>): Unsubscribe;
  /** Rejects while offline and leaves no queued write behind. */
  saveHiddenFlag(uid: string, isHidden: boolean): Promise<void>;
  subscribeToHiddenFlag(uid: string, observer: ServerObserver<boolean>): Unsubscribe;
}
