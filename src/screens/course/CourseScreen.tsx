import type { ReactElement } from 'react';

export const CourseScreen = (): ReactElement | null => null;
