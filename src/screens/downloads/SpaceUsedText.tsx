import { type ReactElement, useSyncExternalStore } from 'react';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { formatBytes } from '../../utils/formatBytes';

interface SpaceUsedTextProps {
  lessonIds: string[];
}

export const SpaceUsedText = ({ lessonIds }: SpaceUsedTextProps): ReactElement => {
  const { downloads } = useAccount();
  const size = useSyncExternalStore(downloads.subscribeToProgress, () =>
    formatBytes(downloads.getBytesDone(lessonIds))
  );

  return (
    <Typography variant="statistic" isTabular>
      {size} used
    </Typography>
  );
};
