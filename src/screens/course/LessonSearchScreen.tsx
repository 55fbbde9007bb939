import type { ReactElement } from 'react';

export const LessonSearchScreen = (): ReactElement | null => null;
