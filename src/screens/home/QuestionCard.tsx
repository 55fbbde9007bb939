import type { ReactElement } from 'react';

export const QuestionCard = (): ReactElement | null => null;
