import type { ReactElement } from 'react';

export const ModuleSeal = (_props: {
  moduleId: string;
  completedCount: number;
  lessonCount: number;
}): ReactElement | null => null;
