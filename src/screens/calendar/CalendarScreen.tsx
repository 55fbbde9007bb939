import type { ReactElement } from 'react';

export const CalendarScreen = (): ReactElement | null => null;
