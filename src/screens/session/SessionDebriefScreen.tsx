import type { ReactElement } from 'react';

export const SessionDebriefScreen = (): ReactElement | null => null;
