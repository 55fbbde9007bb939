import type { ReactElement } from 'react';

export const RhythmCard = (): ReactElement | null => null;
