export type RankingService = object;
