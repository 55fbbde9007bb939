import type { ReactElement } from 'react';

export const DiarySearchScreen = (): ReactElement | null => null;
