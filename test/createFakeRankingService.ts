import type { RankingService } from '../src/types/ranking';

export const createFakeRankingService = (): RankingService => ({});
