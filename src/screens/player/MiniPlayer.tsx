import type { ReactElement } from 'react';

export const MiniPlayer = (): ReactElement | null => null;
