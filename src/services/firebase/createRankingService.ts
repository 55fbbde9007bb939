import type { RankingService } from '../../types/ranking';
import type { FirebaseClients } from './connectFirebase';

export const createRankingService = (_clients: FirebaseClients): RankingService => ({});
