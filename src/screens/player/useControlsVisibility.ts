import { useEffect, useState } from 'react';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { isWaitingForMedia } from '../../services/playback/playbackState';
import { runDetached } from '../../utils/runDetached';

const HIDE_DELAY_MS = 3_000;

interface ControlsVisibility {
  isVisible: boolean;
  /** Also restarts the delay after which the controls hide. */
  show(): void;
  hide(): void;
  /** Keeps the controls visible during a drag, or while a sheet is open. */
  setIsInteracting(isInteracting: boolean): void;
}

const useIsScreenReaderEnabled = (): boolean => {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    runDetached('Screen reader query', screenReader.isEnabled().then(setIsEnabled));
    return screenReader.subscribe(setIsEnabled);
  }, [screenReader]);

  return isEnabled;
};

/** The controls hide during playback, return when it stops, and never hide from a screen reader. */
export const useControlsVisibility = (): ControlsVisibility => {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isPlaying = usePlayback(state => state.isPlaying);
  const isWaiting = usePlayback(isWaitingForMedia);
  const [isInteracting, setIsInteracting] = useState(false);
  // Each new object restarts the delay. A change of `isPlaying` shows the controls.
  const [request, setRequest] = useState({ isVisible: true, isPlaying });
  if (request.isPlaying !== isPlaying) setRequest({ isVisible: true, isPlaying });
  const isPinned = isScreenReaderEnabled || isInteracting || isWaiting;

  useEffect(() => {
    if (!request.isVisible || !request.isPlaying || isPinned) return;
    const timer = setTimeout(() => setRequest({ ...request, isVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request, isPinned]);

  return {
    isVisible: request.isVisible || isPinned,
    show: () => setRequest({ isVisible: true, isPlaying }),
    hide: () => setRequest({ isVisible: false, isPlaying }),
    setIsInteracting,
  };
};
