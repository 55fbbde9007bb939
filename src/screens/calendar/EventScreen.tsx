import type { ReactElement } from 'react';

export const EventScreen = (): ReactElement | null => null;
