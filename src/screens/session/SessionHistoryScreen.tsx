import type { ReactElement } from 'react';

export const SessionHistoryScreen = (): ReactElement | null => null;
