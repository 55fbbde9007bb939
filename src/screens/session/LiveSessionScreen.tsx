import type { ReactElement } from 'react';

export const LiveSessionScreen = (): ReactElement | null => null;
