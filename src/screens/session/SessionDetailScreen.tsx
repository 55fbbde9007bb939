import type { ReactElement } from 'react';

export const SessionDetailScreen = (): ReactElement | null => null;
