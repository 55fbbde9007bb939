import type { ReactElement } from 'react';

export const NextEventCard = (): ReactElement | null => null;
