import type { ReactElement } from 'react';

export const DiaryScreen = (): ReactElement | null => null;
