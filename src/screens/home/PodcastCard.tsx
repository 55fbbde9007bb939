import type { ReactElement } from 'react';

export const PodcastCard = (): ReactElement | null => null;
