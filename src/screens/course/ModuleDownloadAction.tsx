import type { ReactElement } from 'react';

export const ModuleDownloadAction = (_props: {
  moduleId: string;
  lessonIds: string[];
}): ReactElement | null => null;
