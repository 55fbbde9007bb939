import type { ReactElement } from 'react';

export const LessonDownloadIndicator = (_props: { lessonId: string }): ReactElement | null => null;
