import type { ReactElement } from 'react';

export const DiaryEntryScreen = (): ReactElement | null => null;
