export type Notifier = { cancelAll(): Promise<void> };
