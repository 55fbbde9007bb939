import type { ReactElement } from 'react';

export const LessonNoteScreen = (): ReactElement | null => null;
