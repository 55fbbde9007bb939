import type { ReactElement } from 'react';

export const SealCelebration = (): ReactElement | null => null;
