import type { ReactElement } from 'react';

export const ContinueCard = (): ReactElement | null => null;
