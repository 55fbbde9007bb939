import type { BackendServices } from '../../types/services';
import type { FirebaseClients } from './connectFirebase';
import { createAuthService } from './createAuthService';
import { createContentService } from './createContentService';
import { createProgressService } from './createProgressService';
import { createRankingService } from './createRankingService';

export const createBackendServices = (clients: FirebaseClients): BackendServices => ({
  auth: createAuthService(clients),
  content: createContentService(clients),
  progress: createProgressService(clients),
  ranking: createRankingService(clients),
});
