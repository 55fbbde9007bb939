import type { Notifier } from '../../types/notifier';

export const createNotifier = (): Notifier => ({ cancelAll: async () => {} });
