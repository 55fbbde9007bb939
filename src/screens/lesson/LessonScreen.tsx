import type { ReactElement } from 'react';

export const LessonScreen = (): ReactElement | null => null;
