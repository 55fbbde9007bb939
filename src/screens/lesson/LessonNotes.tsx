import type { ReactElement } from 'react';

export const LessonNotes = (_props: { lessonId: string }): ReactElement | null => null;
