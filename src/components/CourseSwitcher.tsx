import type { ReactElement } from 'react';

export const CourseSwitcher = (): ReactElement | null => null;
