import type { ReactElement } from 'react';
import { Typography } from '../../components/Typography';
import type { LiveSession } from '../../domain/liveSession';
import { getTotalSec } from '../../domain/liveSession';
import { useSessionClock } from '../../hooks/useSessionClock';
import { formatClock } from '../../utils/formatText';

interface TotalTimerProps {
  session: LiveSession;
}

export const TotalTimer = ({ session }: TotalTimerProps): ReactElement => {
  const totalSec = useSessionClock(now => getTotalSec(session, now));

  return (
    <Typography role="timer" variant="row" color="textBody" align="center" isTabular>
      {`Total ${formatClock(totalSec)} of ${session.plannedMin} min`}
    </Typography>
  );
};
