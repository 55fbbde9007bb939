import type { ReactElement } from 'react';

export const PromptScreen = (): ReactElement | null => null;
