import type { ReactElement } from 'react';

export const AddSessionScreen = (): ReactElement | null => null;
