import type { ReactElement } from 'react';

export const WeeklyReviewScreen = (): ReactElement | null => null;
