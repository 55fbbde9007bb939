import type { ReactElement } from 'react';

export const DownloadsScreen = (): ReactElement | null => null;
