import type { ReactElement } from 'react';
import { ProgressRing } from '../../components/ProgressRing';
import { useDownloadPercent } from '../../hooks/useDownloadPercent';

interface DownloadRingProps {
  lessonIds: string[];
  size: number;
}

export const DownloadRing = ({ lessonIds, size }: DownloadRingProps): ReactElement => (
  <ProgressRing
    progress={useDownloadPercent(lessonIds) / 100}
    label="Download progress"
    size={size}
    strokeWidth={3}
  />
);
