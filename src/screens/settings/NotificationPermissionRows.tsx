import type { ReactElement } from 'react';

export const NotificationPermissionRows = (): ReactElement | null => null;
