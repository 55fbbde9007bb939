import type { ReactElement } from 'react';

export const DiaryAnswerScreen = (): ReactElement | null => null;
