import type { ReactElement } from 'react';

export const AttachmentList = (_props: { lessonId: string }): ReactElement | null => null;
