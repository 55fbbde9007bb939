import type { ReactElement } from 'react';

export const DownloadPill = (_props: { lessonId: string }): ReactElement | null => null;
