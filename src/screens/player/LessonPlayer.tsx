import type { ReactElement } from 'react';

export const LessonPlayer = (_props: {
  lessonId: string;
  startSec?: number;
  shouldPlay?: boolean;
  onLessonChange: (lessonId: string) => void;
}): ReactElement | null => null;
