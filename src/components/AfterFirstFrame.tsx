import type { ReactNode } from 'react';
import { useIsFirstFramePainted } from '../hooks/useIsFirstFramePainted';

interface AfterFirstFrameProps {
  children: ReactNode;
}

/** Mounts `children` after the first frame, without another render of the parent. */
export const AfterFirstFrame = ({ children }: AfterFirstFrameProps): ReactNode =>
  useIsFirstFramePainted() ? children : null;
