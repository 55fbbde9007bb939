import type { ReactElement } from 'react';
import { Typography } from '../../components/Typography';
import { useDownloadPercent } from '../../hooks/useDownloadPercent';

interface DownloadPercentProps {
  lessonIds: string[];
}

export const DownloadPercent = ({ lessonIds }: DownloadPercentProps): ReactElement => (
  <Typography variant="secondary" weight="semibold" color="primary" isTabular>
    {useDownloadPercent(lessonIds)}%
  </Typography>
);
