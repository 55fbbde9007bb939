import type { ReactElement } from 'react';

export const NotificationRouter = (): ReactElement | null => null;
