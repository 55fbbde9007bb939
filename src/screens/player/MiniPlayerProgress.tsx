import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { usePlayback } from '../../hooks/usePlayback';

const STEP_COUNT = 400;

export const MiniPlayerProgress = (): ReactElement => {
  const stepIndex = usePlayback(({ positionSec, durationSec }) =>
    durationSec > 0 ? Math.floor((positionSec / durationSec) * STEP_COUNT) : 0
  );
  return <ProgressBar label="Playback progress" progress={stepIndex / STEP_COUNT} height={2} />;
};
