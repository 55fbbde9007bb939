import type { ReactElement } from 'react';

export const PodcastScreen = (): ReactElement | null => null;
