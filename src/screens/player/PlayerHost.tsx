import type { ReactElement } from 'react';

export const PlayerHost = (): ReactElement | null => null;
