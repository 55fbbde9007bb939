import type { ReactElement } from 'react';

export const RunningSessionCard = (): ReactElement | null => null;
