import type { ReactElement } from 'react';

export const ProgressScreen = (): ReactElement | null => null;
