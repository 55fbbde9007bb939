import type { ReactElement } from 'react';

export const SessionScreen = (): ReactElement | null => null;
